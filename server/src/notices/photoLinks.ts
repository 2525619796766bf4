import type {Settings} from '../configuration.js';
import {areHashesEqual, computeKeyedHash} from '../utils/hashes.js';
import {HOUR_MS} from '../utils/time.js';

// An <Image> sends no bearer token, so the link itself authorizes access to a photo that is not public.

function computeSignature(
  {authSecret}: Settings,
  noticeId: string,
  expires: number,
): string {
  return computeKeyedHash(authSecret, 'photo', `${noticeId} ${expires}`);
}

/** Valid for one to two hours, and constant within an hour, so that the app's image cache still works. */
export function createSignedQuery(
  settings: Settings,
  noticeId: string,
  now: Date,
): string {
  const expires = (Math.floor(now.getTime() / HOUR_MS) + 2) * HOUR_MS;
  return `?expires=${expires}&signature=${computeSignature(
    settings,
    noticeId,
    expires,
  )}`;
}

export interface SignedQuery {
  expires?: number;
  signature?: string;
}

export function isSignedQueryValid(
  settings: Settings,
  noticeId: string,
  {expires = 0, signature = ''}: SignedQuery,
  now: Date,
): boolean {
  return (
    expires > now.getTime() &&
    areHashesEqual(signature, computeSignature(settings, noticeId, expires))
  );
}
