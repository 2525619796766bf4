import {randomUUID} from 'node:crypto';

import {
  fillField,
  openSettings,
  openTab,
  requestCode,
} from '../support/accountSteps';
import {pressButton} from '../support/browseActions';
import {test} from '../support/screenshotTest';

test('guest and sign-in', async ({server, openPhone, captureScreen, t}) => {
  const email = `kasia-${randomUUID().slice(0, 4)}@example.com`;
  const page = await openPhone();
  await openSettings(page, t);
  await captureScreen(page, 'settings-guest');
  await pressButton(page, t('settings.about.title'));
  await captureScreen(page, 'settings-about');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'profile-guest');
  await openTab(page, t('common.tab.Leaderboard'));
  await captureScreen(page, 'leaderboard-guest');

  await pressButton(page, t('common.signIn'));
  await captureScreen(page, 'sign-in-email');
  await fillField(page, t('auth.email.label'), email);
  await pressButton(page, t('auth.email.usePassword'));
  await fillField(page, t('auth.password.label'), 'wrong password');
  await pressButton(page, t('common.signIn'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-password-error');

  await pressButton(page, t('common.back'));
  await requestCode(page, t, email);
  const code = await server.getMailedCode(email);
  // A running countdown would never give two equal pictures.
  await page.clock.setFixedTime(new Date());
  await fillField(
    page,
    t('auth.code.label'),
    code === '000000' ? '111111' : '000000',
  );
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-code-error');
  await fillField(page, t('auth.code.label'), code);
  await page.getByLabel(t('auth.name.label')).waitFor();
  await captureScreen(page, 'sign-in-name');
});
