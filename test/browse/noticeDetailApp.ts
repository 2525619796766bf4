import {screen} from '@testing-library/react-native';

import type {Comment, Notice, Profile} from '@/api/generated/api';

import {buildNotice, buildProfile} from '../support/fixtures';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {serveNotices} from './browseSteps';

export const profile = buildProfile();
export const notice = buildNotice();
export const COMMENTS_URL = `/notices/${notice.id}/comments`;

export function buildComment(text: string): Comment {
  return {
    id: text,
    noticeId: notice.id,
    authorId: 'author',
    author: {id: 'author', displayName: 'Réka', rank: 'Scout'},
    kind: 'tip',
    text,
    salaryAmount: null,
    salaryPeriod: null,
    currency: null,
    createdAt: notice.createdAt,
  };
}

export interface OpenOptions {
  user?: Profile;
  overrides?: Partial<Notice>;
  prepare?: (app: TestApp) => void;
}

export async function openNotice({
  user,
  overrides,
  prepare,
}: OpenOptions = {}): Promise<TestApp> {
  const app = await createTestApp({
    profile: user,
    device: {initialUrl: `vitrina://n/${notice.id}`},
  });
  serveNotices(app, [{...notice, ...overrides}]);
  prepare?.(app);
  renderApp(app);
  await screen.findByLabelText('More options');
  return app;
}
