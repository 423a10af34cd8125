import type { Locator } from '@playwright/test';

const STEP_COUNT = 8;
const FINGER_SPACING = 40;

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

/** Taps `first` and `second` with two fingers, the second landing before the first has lifted. */
export async function tapWithOverlap(first: Locator, second: Locator) {
  const page = first.page();
  const firstTouch = { id: 0, ...(await getCenter(first)) };
  const { x, y } = await getCenter(second);
  const secondTouch = { id: 1, x: x + FINGER_SPACING, y };
  const session = await page.context().newCDPSession(page);
  const events = [
    { type: 'touchStart', touchPoints: [firstTouch] },
    { type: 'touchStart', touchPoints: [firstTouch, secondTouch] },
    { type: 'touchEnd', touchPoints: [firstTouch] },
    { type: 'touchEnd', touchPoints: [secondTouch] },
  ];
  for (const event of events) await session.send('Input.dispatchTouchEvent', event);
}
