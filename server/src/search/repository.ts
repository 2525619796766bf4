import type {Database} from '../database/queries.js';

/** A candidate this long also counts the inflected forms that begin with it. */
const MIN_PREFIX_LENGTH = 6;

/** Returns the candidate that the most listings contain, the earlier one in a tie, or null if none occurs. */
export async function findMostFrequentWord(
  database: Database,
  candidates: string[],
): Promise<string | null> {
  const {rows} = await database.query<{text: string}>({
    name: 'find_most_frequent_word',
    // '{' follows 'z', the last letter in search_words.
    text: `SELECT text FROM unnest($1::text[]) WITH ORDINALITY AS candidate (text, index), LATERAL (
        SELECT sum(listing_count) AS frequency FROM search_words
        WHERE word BETWEEN text AND CASE WHEN length(text) < ${MIN_PREFIX_LENGTH} THEN text ELSE text || '{' END
      ) total
      WHERE frequency > 0 ORDER BY frequency DESC, index LIMIT 1`,
    values: [candidates],
  });
  return rows[0]?.text ?? null;
}
