import {createComment} from '../../src/comments/service.js';
import {runTransaction} from '../../src/database/queries.js';
import type {Dependencies} from '../../src/dependencies.js';
import {publishNotice} from '../../src/notices/publishing.js';
import {lockVisibleNotice} from '../../src/notices/service.js';
import {activateNotice} from '../../src/notices/transitions.js';
import {addMilliseconds, HOUR_MS} from '../../src/utils/time.js';
import {castVote} from '../../src/votes/service.js';
import {renderSignPhoto} from './renderSignPhoto.js';
import type {SampleCity, SampleNotice} from './sampleCity.js';

interface Action {
  ageHours: number;
  perform: (dependencies: Dependencies) => Promise<unknown>;
}

async function publishSample(
  dependencies: Dependencies,
  posterId: string,
  sample: SampleNotice,
  index: number,
  region: string,
): Promise<string> {
  const {id} = await publishNotice(dependencies, posterId, `sample-${index}`, {
    ...sample,
    region,
    photo: await renderSignPhoto(sample, index),
    phones: sample.phone ? [sample.phone] : [],
    emails: sample.email ? [sample.email] : [],
  });
  await runTransaction(dependencies.pool, async transaction =>
    activateNotice(
      transaction,
      await lockVisibleNotice(transaction, posterId, id),
      dependencies.clock.now(),
    ),
  );
  return id;
}

async function insertApprovedClaim(
  {pool, clock}: Dependencies,
  noticeId: string,
  employerId: string,
  {businessName, email}: SampleNotice,
): Promise<void> {
  await pool.query(
    `WITH claim AS (
       INSERT INTO claims (notice_id, claimant_id, business_name, role, proof_type, proof_value, state, created_at, decided_at)
       VALUES ($1, $2, $3, 'Manager', 'email', $4, 'Approved', $5, $5) ON CONFLICT DO NOTHING
     )
     UPDATE notices SET claim_owner_id = $2 WHERE id = $1`,
    [noticeId, employerId, businessName, email, clock.now()],
  );
}

/** Lists the publication of one notice and the reactions to it, spread evenly over its age. */
function listActions(
  {region}: SampleCity,
  sample: SampleNotice,
  index: number,
  userIds: string[],
  employerId: string,
): Action[] {
  const getUserId = (offset: number): string =>
    userIds[(index + offset) % userIds.length] ?? employerId;
  const {openVotes = 0, filledVotes = 0, comments = []} = sample;
  let noticeId = '';

  const steps: Action['perform'][] = [
    async dependencies => {
      noticeId = await publishSample(
        dependencies,
        getUserId(0),
        sample,
        index,
        region,
      );
      if (sample.isVerified) {
        await insertApprovedClaim(dependencies, noticeId, employerId, sample);
      }
    },
    ...comments.map(
      (comment, offset) => (dependencies: Dependencies) =>
        createComment(
          dependencies,
          getUserId(offset + 1),
          `sample-comment-${index}`,
          noticeId,
          comment,
        ),
    ),
    ...Array.from(
      {length: openVotes + filledVotes},
      (_, offset) => (dependencies: Dependencies) =>
        castVote(
          dependencies,
          getUserId(offset + 1),
          `sample-vote-${index}`,
          noticeId,
          {value: offset < filledVotes ? 'filled' : 'open'},
        ),
    ),
  ];
  return steps.map((perform, stepIndex) => ({
    perform,
    ageHours: sample.ageHours * (1 - stepIndex / steps.length),
  }));
}

/** Replays a city's history through the services, oldest action first, so that counts, XP and streaks agree. */
export async function seedNotices(
  dependencies: Dependencies,
  city: SampleCity,
  userIds: string[],
  employerId: string,
): Promise<void> {
  const now = dependencies.clock.now();
  const actions = city.notices
    .flatMap((sample, index) =>
      listActions(city, sample, index, userIds, employerId),
    )
    .sort((first, second) => second.ageHours - first.ageHours);
  for (const {ageHours, perform} of actions) {
    await perform({
      ...dependencies,
      clock: {now: () => addMilliseconds(now, -ageHours * HOUR_MS)},
    });
  }
}
