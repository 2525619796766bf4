import {z} from 'zod';
import {categorySchema} from '../http/enums.js';
import {latitude, longitude, parseNumeric, region} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';
import {photoFile} from '../photos/schemas.js';

/** Per kind of contact, in an OCR result and in a notice. */
export const MAX_CONTACT_COUNT = 3;

const ocrRequestSchema = z
  .object({
    photo: photoFile,
    region,
    lat: parseNumeric(latitude.optional()).optional(),
    lng: parseNumeric(longitude.optional()).optional(),
  })
  .meta({id: 'OcrRequest'});
export type OcrRequest = z.infer<typeof ocrRequestSchema>;

const ocrResultSchema = z
  .object({
    text: z.string(),
    phones: z.array(z.string()),
    emails: z.array(z.string()),
    suggestedTitle: z.string(),
    suggestedCategory: z.union([categorySchema, z.null()]),
  })
  .meta({id: 'OcrResult'});
export type OcrResult = z.infer<typeof ocrResultSchema>;

export const recognizeSignRoute = defineRoute({
  operationId: 'recognizeSign',
  summary: 'Read the text and contacts on a photo',
  method: 'post',
  path: '/ocr',
  access: 'contributor',
  isMultipart: true,
  body: ocrRequestSchema,
  response: ocrResultSchema,
});
