import type {NewComment} from '../../src/comments/schemas.js';
import type {Language} from '../../src/profiles/schemas.js';
import type {Position} from '../../src/utils/geometry.js';
import type {Category} from '../../src/vocabulary/categories.js';

export interface SampleUser {
  /** The local part of an example.com address. */
  login: string;
  displayName: string;
  /** XP earned before the oldest sample notice. */
  earlierXp: number;
}

export interface SampleNotice extends Position {
  title: string;
  /** The first line is also printed on the sign. */
  body: string;
  businessName?: string;
  category: Category;
  phone?: string;
  email?: string;
  ageHours: number;
  openVotes?: number;
  filledVotes?: number;
  /** The employer login holds an approved claim. */
  isVerified?: true;
  comments?: NewComment[];
}

export interface SampleCity {
  region: string;
  language: Language;
  timeZone: string;
  /** They post the notices in turn. */
  users: SampleUser[];
  notices: SampleNotice[];
}
