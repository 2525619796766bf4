import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {loadEnvironment, rootDirectory} from '../scripts/loadEnvironment';
import {findChromium} from './support/findChromium';
import type {PhoneOptions} from './support/test';

loadEnvironment();

const PREVIEW_PORT = '18080';
const regularPhone = {width: 390, height: 844};
const smallPhone = {width: 320, height: 568};

// E2E_PREVIEW_URL reuses a preview that is already running.
const runningPreviewUrl = process.env.E2E_PREVIEW_URL;
const previewUrl = runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

const screenshotProjects = [
  {name: 'en', use: {language: 'en', viewport: regularPhone}},
  {name: 'hu', use: {language: 'hu', viewport: smallPhone}},
  {name: 'pl', use: {language: 'pl', viewport: smallPhone}},
  {
    name: 'large-text',
    use: {language: 'pl', viewport: smallPhone, fontScale: 1.3},
  },
] as const;

export default defineConfig<PhoneOptions>({
  outputDir: path.join(rootDirectory, 'out/e2e'),
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: previewUrl,
    viewport: regularPhone,
    timezoneId: 'Europe/Budapest',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The map needs WebGL, also on a machine without a GPU.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    {name: 'acceptance', testMatch: '*.spec.ts'},
    ...screenshotProjects.map(({name, use}) => ({
      name: `screenshots-${name}`,
      testMatch: 'screenshots/*.screens.ts',
      use: {...use, deviceScaleFactor: 2, reducedMotion: 'reduce' as const},
    })),
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command:
          'npx webpack serve --config dev/webpack.config.js --no-hot --no-live-reload --no-client',
        cwd: rootDirectory,
        env: {PREVIEW_PORT},
        url: `${previewUrl}/main.js`,
        timeout: 600_000,
      },
});
