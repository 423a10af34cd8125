import type { Page } from '@playwright/test';

/** Sends real touches to the centre of the count pad, without waiting for anything in between. */
export async function tapCountPad(page: Page, tapCount: number) {
  const { x, y, width, height } = (await page.getByTestId('count-pad').boundingBox())!;
  for (let index = 0; index < tapCount; index++) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
}
