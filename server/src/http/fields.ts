import {z} from 'zod';

// Control characters other than tab and line feed, zero-width spaces and bidirectional overrides.
const INVISIBLE_CHARACTERS =
  /(?![\t\n])[\p{Cc}\u200B\u2060\uFEFF\u202A-\u202E\u2066-\u2069]/gu;

function cleanText(text: string): string {
  return text
    .toWellFormed()
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .trim();
}

/** Typed text that keeps its line breaks. Length limits apply after cleaning. */
export const multilineText = z.string().overwrite(cleanText);

export const singleLineText = multilineText.overwrite(text =>
  text.replace(/\s+/g, ' '),
);

export const emailAddress = singleLineText
  .toLowerCase()
  .max(254)
  .check(z.email());

/** A six-digit code; a pasted one may contain spaces or a hyphen. */
export const oneTimeCode = multilineText
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

export const uuid = z.guid().toLowerCase().meta({format: 'uuid'});

export const timestamp = z.iso.datetime({offset: true});

/** To about 1 cm. A value such as 1e-200 would underflow in PostgreSQL's distance arithmetic. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

export const latitude = z.number().min(-90).max(90).overwrite(roundDegrees);

export const longitude = z.number().min(-180).max(180).overwrite(roundDegrees);

export const radiusKm = z.number().positive().max(25);

export const region = singleLineText
  .toUpperCase()
  .regex(/^([A-Z]{2}|\d{3})$/)
  .describe("The device's ISO 3166-1 alpha-2 or UN M49 region.");

export const performedAt = timestamp.describe(
  'When the user acted. Within the last 24 hours, it decides the streak day.',
);

export const idParams = z.object({id: uuid});

export const pageQuery = z.object({
  cursor: z
    .string()
    .max(200)
    .optional()
    .describe('nextCursor of the previous page.'),
});

/** Reads a number from a query or form string. Unlike `z.coerce`, it does not turn an empty string into 0. */
export function parseNumeric<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodPreprocess<Schema> {
  return z.preprocess(value => {
    if (typeof value !== 'string') {
      return value;
    }
    return value.trim() === '' ? undefined : Number(value);
  }, schema);
}

/** Reads a repeated query or form field, which arrives as a string when it occurs once. */
export function parseRepeated<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodPreprocess<Schema> {
  return z.preprocess(
    value => (typeof value === 'string' ? [value] : value),
    schema,
  );
}

export function defineList<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}
