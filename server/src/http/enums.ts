import {z} from 'zod';
import {CATEGORIES} from '../vocabulary/categories.js';

// Enumerations of a notice that the features below `notices` also put in their replies.

export const categorySchema = z.enum(CATEGORIES).meta({id: 'Category'});

export const rejectionReasonSchema = z
  .enum([
    'inappropriatePhoto',
    'offensivePhotoText',
    'offensiveText',
    'moderatorDecision',
    'reportUpheld',
  ])
  .meta({id: 'RejectionReason'});
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;
