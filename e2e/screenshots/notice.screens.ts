import {randomUUID} from 'node:crypto';

import {expect, type Page} from '@playwright/test';

import {createComment, type NewComment} from '@/api/generated/api';

import {createUser, publishNotice, voteOnNotice} from '../support/apiActions';
import {getNoticeLink, pressButton} from '../support/browseActions';
import {test} from '../support/screenshotTest';
import {updateDevice} from '../support/simulatedDevice';

const comments: NewComment[] = [
  {kind: 'tip', text: 'Ask for the shift manager before noon.'},
  {
    kind: 'salary',
    text: 'Tips are shared.',
    salaryAmount: 2400,
    salaryPeriod: 'hour',
  },
];

const statusAssignments = {
  filled: "status = 'Filled'",
  expired: "status = 'Expired'",
  pending: "status = 'Pending'",
  flagged: "flagged_at = now(), flag_reason = 'uncertainPhoto'",
  hidden:
    "status = 'Hidden', status_before_hidden = 'Active', flagged_at = NULL, flag_reason = NULL",
  rejected:
    "status = 'Rejected', status_before_hidden = NULL, rejection_reason = 'reportUpheld', photo_key = NULL, thumb_key = NULL",
};

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', {name})
    .evaluate(heading => heading.scrollIntoView({block: 'center'}));
}

async function closeSheet(page: Page): Promise<void> {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('notice', async ({server, openPhone, captureScreen, t}) => {
  const poster = await createUser(server, 'Bence');
  const commenter = await createUser(server, 'Réka');
  const notice = await publishNotice(poster, {
    title: 'Baristát keresünk',
    body: 'Hétvégi műszakra is. Tapasztalat nem szükséges, betanítunk.',
    businessName: 'Szilva Kávézó',
    phones: ['+36301234567', '+36201234567'],
  });
  await voteOnNotice(commenter, notice.id, 'open');
  for (const comment of comments) {
    const headers = {'Idempotency-Key': randomUUID()};
    await createComment(notice.id, comment, headers, commenter.api);
  }
  await server.query('UPDATE notices SET claim_owner_id = $1 WHERE id = $2', [
    poster.id,
    notice.id,
  ]);
  const page = await openPhone({link: getNoticeLink(notice)});
  await page.getByRole('heading', {name: notice.title}).waitFor();
  await captureScreen(page, 'notice');

  await pressButton(page, t('notice.openPhoto'));
  await captureScreen(page, 'notice-photo');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('common.more'));
  await captureScreen(page, 'notice-menu');
  await closeSheet(page);

  await pressButton(page, t('notice.contact.call'));
  await captureScreen(page, 'notice-choose-number');
  await closeSheet(page);

  await scrollToHeading(page, t('notice.contact.title'));
  await captureScreen(page, 'notice-contacts');
  await page.getByText('Ask for the shift manager').scrollIntoViewIfNeeded();
  await captureScreen(page, 'notice-comments');

  await page
    .getByRole('button', {name: t('comments.menu.label', {name: 'Réka'})})
    .first()
    .click();
  await captureScreen(page, 'notice-comment-menu');
});

test('voting and commenting', async ({server, openPhone, captureScreen, t}) => {
  const notice = await publishNotice(await createUser(server), {
    title:
      'Konyhai kisegítőt és mosogatót keresünk azonnali kezdéssel, hétvégi műszakra is!',
    phones: [],
    emails: [],
  });
  const page = await openPhone({
    user: await createUser(server, 'Kasia'),
    link: getNoticeLink(notice),
  });
  await page.getByRole('heading', {name: notice.title}).waitFor();
  await updateDevice(page, {isOnline: false});
  await captureScreen(page, 'notice-offline');
  await pressButton(page, `${t('notice.vote.open')} · 0`);
  await scrollToHeading(page, t('notice.contact.title'));
  await captureScreen(page, 'notice-vote-pending');

  await pressButton(page, t('comments.add'));
  await captureScreen(page, 'comment');
  await page.getByRole('radio', {name: t('comments.kind.salary')}).click();
  const amountField = page.getByLabel(t('comments.form.amount'), {exact: true});
  await amountField.fill('2,4,0');
  await pressButton(page, t('comments.form.submit'));
  await captureScreen(page, 'comment-errors');
  await amountField.fill('2 400');
  await page.getByRole('textbox').last().fill('Net, with a free lunch.');
  await captureScreen(page, 'comment-salary');
  await pressButton(page, t('comments.form.submit'));
  await scrollToHeading(page, t('comments.title'));
  await captureScreen(page, 'notice-comment-pending');

  await page.route(/\/(comments|vote)$/, route =>
    route.request().method() === 'GET'
      ? route.fallback()
      : route.fulfill({
          status: 403,
          json: {
            code: route.request().url().endsWith('vote')
              ? 'noticeClosed'
              : 'commentLimitReached',
            message: 'Refused for the screenshot',
          },
        }),
  );
  await updateDevice(page, {isOnline: true});
  await page.getByRole('button', {name: t('common.edit')}).waitFor();
  await expect(page.getByText(t('errors.api.commentLimitReached'))).toHaveCount(
    1,
  );
  await page.getByRole('button', {name: t('common.edit')}).hover();
  await captureScreen(page, 'notice-comment-refused');
  await scrollToHeading(page, t('notice.vote.question'));
  await captureScreen(page, 'notice-vote-refused');
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'feed-needs-attention');
});

test('notice statuses', async ({server, openPhone, captureScreen, t}) => {
  const poster = await createUser(server, 'Bence');
  const notice = await publishNotice(poster);
  const page = await openPhone({user: poster, link: getNoticeLink(notice)});
  await page.getByText(t('notice.vote.ownNotice')).waitFor();
  await captureScreen(page, 'notice-own');

  for (const [name, assignments] of Object.entries(statusAssignments)) {
    await server.query(`UPDATE notices SET ${assignments} WHERE id = $1`, [
      notice.id,
    ]);
    await pressButton(page, t('common.back'));
    const response = page.waitForResponse(`**/notices/${notice.id}`);
    await page.evaluate(
      link => window.simulatedDevice.deliverLink(link),
      getNoticeLink(notice),
    );
    await response;
    await captureScreen(page, `notice-${name}`);
  }
});

test('notice without content', async ({openPhone, captureScreen, t}) => {
  const page = await openPhone({link: getNoticeLink({id: randomUUID()})});
  const openUnknownNotice = (): Promise<void> =>
    page.evaluate(
      link => window.simulatedDevice.deliverLink(link),
      getNoticeLink({id: randomUUID()}),
    );
  await page.getByText(t('notice.removed.title')).waitFor();
  await captureScreen(page, 'notice-removed');

  await page.route('**/notices/*', () => undefined);
  await openUnknownNotice();
  await captureScreen(page, 'notice-loading');

  await updateDevice(page, {isOnline: false});
  await openUnknownNotice();
  await page.getByRole('heading', {name: t('common.noConnection')}).waitFor();
  await captureScreen(page, 'notice-error');
});
