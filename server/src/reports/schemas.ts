import {z} from 'zod';
import {multilineText, timestamp, uuid} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';

const reportTargetTypeSchema = z
  .enum(['notice', 'comment', 'user'])
  .meta({id: 'ReportTargetType'});
const reportReasonSchema = z
  .enum(['spam', 'scam', 'offensive', 'wrong', 'other'])
  .meta({id: 'ReportReason'});

const newReportSchema = z
  .object({
    targetType: reportTargetTypeSchema,
    targetId: uuid,
    reason: reportReasonSchema,
    note: multilineText.max(300).optional(),
  })
  .meta({id: 'NewReport'});
export type NewReport = z.infer<typeof newReportSchema>;
export type ReportTarget = Pick<NewReport, 'targetType' | 'targetId'>;

const reportSchema = z
  .object({
    id: uuid,
    targetType: reportTargetTypeSchema,
    targetId: uuid,
    reason: reportReasonSchema,
    note: z.string(),
    state: z.enum(['Open', 'Upheld', 'Dismissed']).meta({id: 'ReportState'}),
    createdAt: timestamp,
  })
  .meta({id: 'Report'});
export type Report = z.infer<typeof reportSchema>;

export const createReportRoute = defineRoute({
  operationId: 'createReport',
  summary:
    "Report a notice, comment or user; a repeat returns the caller's first report",
  method: 'post',
  path: '/reports',
  access: 'contributor',
  body: newReportSchema,
  status: 201,
  response: reportSchema,
});
