import type { Locator } from '@playwright/test';

const STEP_COUNT = 8;

async function getCenter(locator: Locator) {
  // Waits until the element is at rest and receives pointer events.
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragByMouse(locator: Locator, { deltaX = 0, deltaY = 0 }) {
  const { mouse } = locator.page();
  const { x, y } = await getCenter(locator);
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, { steps: STEP_COUNT });
  await mouse.up();
}

/** Sends real touch input, which the browser may also turn into scrolling. */
export async function dragByTouch(locator: Locator, { deltaX = 0, deltaY = 0 }) {
  const page = locator.page();
  const { x, y } = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + (deltaX * step) / STEP_COUNT, y: y + (deltaY * step) / STEP_COUNT }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
