import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

import {rootDirectory} from '../../scripts/loadEnvironment';
import {phoneTest} from './test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

// Keyboard focus of a scroll view is a concern of browsers, not of phones.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Imitates the system text size. Tab labels and decorations opt out of it in the app. */
async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(scale => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(
        ':is([dir=auto], [dir=auto] > span):not([data-scaled])',
      ),
    ].filter(element => !element.closest('[role=tab], [aria-hidden=true]'));
    for (const element of elements) {
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}

/** Waits until two successive pictures are equal, so that images and tiles have loaded. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previous: Buffer = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const current = await page.screenshot({animations: 'disabled'});
        const isStable = current.equals(previous);
        previous = current;
        return isStable;
      },
      {intervals: [400]},
    )
    .toBe(true);
  return previous;
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** Tests on the sample data that save pictures to out/screenshots. */
export const test = phoneTest.extend<
  {captureScreen: (page: Page, name: string) => Promise<void>},
  {sampleData: void}
>({
  sampleData: [
    async ({server}, provide) => {
      await server.loadSampleData();
      await provide();
    },
    {scope: 'worker', auto: true, timeout: 180_000},
  ],

  captureScreen: async ({fontScale}, provide, {project}) => {
    const outputDirectory = path.join(
      rootDirectory,
      'out/screenshots',
      project.name.replace('screenshots-', ''),
    );
    await mkdir(outputDirectory, {recursive: true});
    await provide(async (page, name) => {
      if (fontScale !== 1) {
        await scaleText(page, fontScale);
      }
      await writeFile(
        path.join(outputDirectory, `${name}.png`),
        await takeStableScreenshot(page),
      );
      expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
    });
  },
});
