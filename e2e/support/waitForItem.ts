import { expect } from '@playwright/test';

/** Polls `readItem` until it returns a value, and returns that value. */
export async function waitForItem<Item>(
  readItem: () => Promise<Item | undefined>,
  options: { message: string; timeout?: number },
): Promise<Item> {
  let item: Item | undefined;
  await expect
    .poll(async () => (item = await readItem()), { ...options, intervals: [100] })
    .toBeDefined();
  return item as Item;
}
