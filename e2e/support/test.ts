import {expect, type Page, test as base} from '@playwright/test';
import type {TFunction} from 'i18next';

import {createI18n} from '@/locales/createI18n';
import type {Language} from '@/locales/languages';

import {launchApp, type LaunchOptions} from './launchApp';
import {startTestServer, type TestServer} from './testServer';

export interface PhoneOptions {
  language: Language;
  fontScale: number;
}

interface PhoneFixtures {
  /** Translates into the phone's language. */
  t: TFunction;
  /** Each call starts the app on another phone. An uncaught error on it fails the test. */
  openPhone: (options?: LaunchOptions) => Promise<Page>;
}

/** Tests on one shared server, whose data they inherit from each other. */
export const phoneTest = base.extend<
  PhoneOptions & PhoneFixtures,
  {server: TestServer}
>({
  language: ['en', {option: true}],
  fontScale: [1, {option: true}],

  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 180_000},
  ],

  t: async ({language}, provide) => provide(createI18n(language).t),

  openPhone: async ({browser, server, language}, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (options = {}) => {
      const page = await browser.newPage();
      pages.push(page);
      page.on('pageerror', error => uncaughtErrors.push(error));
      await launchApp(page, server.url, {
        ...options,
        device: {language, ...options.device},
      });
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Tests that each start from an empty database. */
export const test = phoneTest.extend<{emptyDatabase: void}>({
  emptyDatabase: [
    async ({server}, provide) => {
      await server.clearData();
      await provide();
    },
    {auto: true},
  ],
});
