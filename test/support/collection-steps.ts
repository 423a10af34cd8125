import { expect } from '@playwright/test';

import type { CustomItemInput } from '@/domain/custom-items/custom-item-input';

import type { AppDriver } from './app-driver';

/** Returns the ids of the showing screen's rows whose test id is `${prefix}-ID`, in order. */
export function listRowIds({ page }: AppDriver, prefix: string) {
  return page
    .getByRole('main')
    .getByTestId(new RegExp(`^${prefix}-\\d+$`))
    .evaluateAll((rows) => rows.map((row) => Number(row.dataset.testid!.split('-').at(-1))));
}

export function expectRowIds(app: AppDriver, prefix: string, expectedIds: number[]) {
  return expect.poll(() => listRowIds(app, prefix)).toEqual(expectedIds);
}

/** Adds the first custom item through the editor, stays on the list, and returns the item's id. */
export async function addCustomItem(app: AppDriver, input: Partial<CustomItemInput>) {
  const { page } = app;
  await app.open('/my-supplications');
  await page.getByTestId('add-custom-item').click();
  for (const [field, value] of Object.entries(input)) {
    await page.getByTestId(`custom-${field}-input`).fill(value);
  }
  await page.getByTestId('save-custom-item').click();
  await page.getByTestId(/^custom-item-/).waitFor();
  const [itemId] = await listRowIds(app, 'custom-item');
  return itemId!;
}
