import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {pressButton} from './browseActions';

/** Goes from any tab to the Review form with a photo of the camera's scene. */
export async function photographSign(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', {name: t('common.tab.Capture')}).click();
  await pressButton(page, t('capture.shutter'));
  await expect(
    page.getByRole('heading', {name: t('review.title')}),
  ).toBeVisible();
}

export async function waitForRecognition(
  page: Page,
  t: TFunction,
): Promise<void> {
  await expect(page.getByText(t('review.recognition.read.title'))).toBeVisible({
    timeout: 60_000,
  });
}

export async function keepDraftAndCloseCamera(
  page: Page,
  t: TFunction,
): Promise<void> {
  await pressButton(page, t('common.back'));
  await pressButton(page, t('review.leave.keep'));
  // The sheet's backdrop has the same name until it has faded out.
  const closeButton = page.getByRole('button', {name: t('common.close')});
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(closeButton).toHaveCount(1);
  await closeButton.click();
}

export async function openOutbox(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', {name: t('common.tab.Profile')}).click();
  await page
    .getByRole('button', {name: t('outbox.title')})
    .first()
    .click();
}

/** Draws `lines` as a sign, on a blank page, and saves the picture at `filePath`. */
export async function renderSign(
  blankPage: Page,
  lines: string[],
  filePath: string,
): Promise<void> {
  await blankPage.setViewportSize({width: 900, height: 1200});
  await blankPage.setContent(
    `<body style="font: bold 84px/1.6 sans-serif; text-align: center; padding-top: 300px">${lines.join(
      '<br>',
    )}</body>`,
  );
  await blankPage.screenshot({path: filePath, type: 'jpeg'});
}
