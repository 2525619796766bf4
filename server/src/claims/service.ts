import freeMailDomains from 'free-email-domains';
import {redeemEmailCode, sendEmailCode} from '../auth/emailCodes.js';
import type {CodeDelivery} from '../auth/schemas.js';
import {enqueueJob} from '../database/jobQueue.js';
import {createPage, type Page, parseCursor} from '../database/pagination.js';
import {runTransaction, type Transaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {consumeRateLimit} from '../http/rateLimits.js';
import type {Notice} from '../notices/schemas.js';
import {isPublicStatus} from '../notices/serialization.js';
import {
  getNotice,
  listNoticesById,
  lockVisibleNotice,
} from '../notices/service.js';
import {fillNotice} from '../notices/transitions.js';
import {preparePhoto} from '../photos/preparePhoto.js';
import {discardPhotosOnRefusal, storePhoto} from '../photos/storage.js';
import type {Language} from '../profiles/schemas.js';
import {getCallerProfile, lockCallerProfile} from '../profiles/service.js';
import {
  type ClaimRow,
  findApprovedClaimantId,
  findClaims,
  hasPendingClaim,
  insertClaim,
  type NewClaimRow,
} from './repository.js';
import type {Claim, NewClaim} from './schemas.js';

type ClaimWithoutProof = Omit<NewClaimRow, 'proofValue'>;

function serializeClaim(row: ClaimRow, notice: Notice | null): Claim {
  return {
    ...row,
    notice,
    createdAt: row.createdAt.toISOString(),
    decidedAt: row.decidedAt?.toISOString() ?? null,
  };
}

function requireField<Value>(name: string, value: Value | undefined): Value {
  if (value === undefined) {
    throw new ApiError('validationFailed', {fieldErrors: {[name]: 'required'}});
  }
  return value;
}

function assertBusinessAddress(email: string): void {
  if (freeMailDomains.includes(email.slice(email.lastIndexOf('@') + 1))) {
    throw new ApiError('validationFailed', {
      fieldErrors: {email: 'freeMailDomain'},
    });
  }
}

export async function requestClaimCode(
  dependencies: Dependencies,
  userId: string,
  email: string,
  language: Language | undefined,
): Promise<CodeDelivery> {
  assertBusinessAddress(email);
  const profile = await getCallerProfile(
    dependencies.pool,
    userId,
    dependencies.clock.now(),
  );
  const point = await consumeRateLimit(
    dependencies,
    'claimCodesPerUser',
    userId,
  );
  try {
    return await sendEmailCode(
      dependencies,
      'claim',
      email,
      language ?? profile.language,
    );
  } catch (error) {
    await point.refund();
    throw error;
  }
}

async function recordClaim(
  dependencies: Dependencies,
  transaction: Transaction,
  claim: NewClaimRow,
): Promise<Claim> {
  const {noticeId, claimantId} = claim;
  const notice = await lockVisibleNotice(transaction, claimantId, noticeId);
  // Waits for a concurrent account deletion, which would miss this claim's photo.
  await lockCallerProfile(transaction, claimantId);
  if (!isPublicStatus(notice.status)) {
    throw new ApiError('noticeClosed');
  }
  if (await findApprovedClaimantId(transaction, noticeId)) {
    throw new ApiError('noticeAlreadyClaimed');
  }
  if (await hasPendingClaim(transaction, noticeId, claimantId)) {
    throw new ApiError('claimAlreadyPending');
  }
  const row = await insertClaim(transaction, claim, dependencies.clock.now());
  await enqueueJob(transaction, 'refreshReviewLinks', {});
  return serializeClaim(
    row,
    await getNotice(dependencies, claimantId, noticeId, transaction),
  );
}

function claimByEmail(
  dependencies: Dependencies,
  claim: ClaimWithoutProof,
  email: string,
  code: string,
): Promise<Claim> {
  assertBusinessAddress(email);
  return redeemEmailCode(
    dependencies,
    {purpose: 'claim', email, code},
    transaction =>
      recordClaim(dependencies, transaction, {...claim, proofValue: email}),
  );
}

async function claimByPhoto(
  dependencies: Dependencies,
  claim: ClaimWithoutProof,
  photo: Buffer,
): Promise<Claim> {
  const key = await storePhoto(dependencies, await preparePhoto(photo));
  return discardPhotosOnRefusal(dependencies, [key], () =>
    runTransaction(dependencies.pool, transaction =>
      recordClaim(dependencies, transaction, {...claim, proofValue: key}),
    ),
  );
}

export async function createClaim(
  dependencies: Dependencies,
  claimantId: string,
  noticeId: string,
  input: NewClaim,
): Promise<Claim> {
  await consumeRateLimit(dependencies, 'claimsPerUser', claimantId);
  const {businessName, role, proofType} = input;
  const claim = {noticeId, claimantId, businessName, role, proofType};
  return proofType === 'email'
    ? claimByEmail(
        dependencies,
        claim,
        requireField('email', input.email),
        requireField('code', input.code),
      )
    : claimByPhoto(dependencies, claim, requireField('photo', input.photo));
}

export async function listOwnClaims(
  dependencies: Dependencies,
  claimantId: string,
  cursor: string | undefined,
): Promise<Page<Claim>> {
  const rows = await findClaims(
    dependencies.pool,
    claimantId,
    parseCursor(cursor),
  );
  const {items: notices} = await listNoticesById(
    dependencies,
    claimantId,
    rows.map(({noticeId}) => noticeId),
  );
  return createPage(rows, row =>
    serializeClaim(row, notices.find(({id}) => id === row.noticeId) ?? null),
  );
}

export function markNoticeFilled(
  dependencies: Dependencies,
  userId: string,
  noticeId: string,
): Promise<Notice> {
  return runTransaction(dependencies.pool, async transaction => {
    const notice = await lockVisibleNotice(transaction, userId, noticeId);
    if (notice.claimOwnerId !== userId) {
      throw new ApiError('forbidden');
    }
    if (!isPublicStatus(notice.status)) {
      throw new ApiError('noticeClosed');
    }
    await fillNotice(transaction, notice);
    return getNotice(dependencies, userId, noticeId, transaction);
  });
}
