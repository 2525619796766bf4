import {distance as getEditDistance} from 'fastest-levenshtein';
import type {Dependencies} from '../dependencies.js';
import {normalizeTypedPhone} from '../ocr/phoneNumbers.js';
import {splitWords} from '../vocabulary/foldText.js';
import {findNearestActiveNotices} from './repository.js';
import type {DuplicateQuery, NoticeList} from './schemas.js';
import {serializeNotice} from './serialization.js';

const DUPLICATE_RADIUS_KM = 0.03;
const MIN_TITLE_SIMILARITY = 0.8;
const MAX_DUPLICATE_COUNT = 5;

/** From 0 to 1, ignoring case, accents and punctuation. Edit distance, because two readings of a sign differ by single letters. */
function getTitleSimilarity(firstTitle: string, secondTitle: string): number {
  const first = splitWords(firstTitle).join(' ');
  const second = splitWords(secondTitle).join(' ');
  const length = Math.max(first.length, second.length);
  return length === 0 ? 0 : (length - getEditDistance(first, second)) / length;
}

export async function listDuplicates(
  dependencies: Dependencies,
  viewerId: string | null,
  query: DuplicateQuery,
): Promise<NoticeList> {
  const {lat, lng, title, region = ''} = query;
  const phones = new Set(
    query.phones?.map(text => normalizeTypedPhone(text, {region, lat, lng})),
  );
  const candidates = await findNearestActiveNotices(
    dependencies.pool,
    viewerId,
    query,
    DUPLICATE_RADIUS_KM,
  );
  const items = candidates
    .filter(
      row =>
        getTitleSimilarity(row.title, title) >= MIN_TITLE_SIMILARITY ||
        row.phones.some(phone => phones.has(phone)),
    )
    .slice(0, MAX_DUPLICATE_COUNT)
    .map(row => serializeNotice(dependencies, row));
  return {items, nextCursor: null};
}
