import {hash} from '@node-rs/argon2';
import {queryExists} from '../../src/database/queries.js';
import type {Dependencies} from '../../src/dependencies.js';
import {BUDAPEST} from './budapest.js';
import {LONDON} from './london.js';
import type {SampleUser} from './sampleCity.js';
import {seedNotices} from './seedNotices.js';
import {getEmail, seedUser} from './seedUsers.js';
import {WARSAW} from './warsaw.js';

export const SAMPLE_PASSWORD = 'vitrina-sample';
export const SAMPLE_CITIES = {
  Budapest: BUDAPEST,
  Warsaw: WARSAW,
  London: LONDON,
};
export const EMPLOYER: SampleUser = {
  login: 'employer',
  displayName: 'Sam the employer',
  earlierXp: 0,
};

/** Returns false, and changes nothing, if the samples exist. After an interruption it adds the rest. */
export async function seedSampleData(
  dependencies: Dependencies,
): Promise<boolean> {
  const {pool} = dependencies;
  const cities = Object.values(SAMPLE_CITIES);
  const emails = [EMPLOYER, ...cities.flatMap(city => city.users)].map(
    getEmail,
  );
  // The passwords are set last, so they mark a complete run.
  if (
    await queryExists(
      pool,
      'SELECT FROM profiles WHERE email = ANY($1) AND password_hash IS NOT NULL',
      [emails],
    )
  ) {
    return false;
  }

  const employerId = await seedUser(dependencies, EMPLOYER, LONDON);
  for (const city of cities) {
    const userIds = await Promise.all(
      city.users.map(user => seedUser(dependencies, user, city)),
    );
    await seedNotices(dependencies, city, userIds, employerId);
  }
  await pool.query(
    'UPDATE profiles SET password_hash = $2 WHERE email = ANY($1)',
    [emails, await hash(SAMPLE_PASSWORD)],
  );
  return true;
}
