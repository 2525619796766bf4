import {z} from 'zod';

export const xpReasonSchema = z
  .enum(['share', 'confirm', 'streak'])
  .meta({id: 'XpReason'});
export type XpReason = z.infer<typeof xpReasonSchema>;

export const xpGainSchema = z
  .object({confirm: z.int(), streak: z.int()})
  .meta({id: 'XpGain'});
export type XpGain = z.infer<typeof xpGainSchema>;
