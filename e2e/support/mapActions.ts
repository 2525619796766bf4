import {expect, type Locator, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

async function getMapCenter(page: Page): Promise<{x: number; y: number}> {
  return page.locator('canvas:visible').evaluate(canvas => {
    const {x, y, width, height} = canvas.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });
}

export async function openMap(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', {name: t('common.tab.Map')}).click();
  await expect(page.locator('canvas:visible')).toBeVisible();
}

/** Repeats the press until `result` appears, because markers are drawn asynchronously. */
export async function pressMapCenter(
  page: Page,
  result: Locator,
): Promise<void> {
  const {x, y} = await getMapCenter(page);
  await expect(async () => {
    await page.mouse.click(x, y);
    await expect(result).toBeVisible({timeout: 3000});
  }).toPass();
}

export async function dragMap(page: Page, offsetX: number): Promise<void> {
  const {x, y} = await getMapCenter(page);
  // Turns off inertia, whose distance depends on the speed of the machine.
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y, {steps: 2});
  await page.mouse.up();
}
