import type {Coordinates} from '@/adapters/types';
import type {ApiErrorCode} from '@/api/errors';
import type {
  Category,
  Comment,
  ErrorBodyFieldErrors,
  NewComment,
  Notice,
  VoteResult,
  VoteValue,
} from '@/api/generated/api';

/** The stored part of an ApiError. */
export interface Failure {
  code: ApiErrorCode;
  fieldErrors: ErrorBodyFieldErrors;
}

type ActionState =
  /** The server has not applied the action. */
  | {status: 'waiting'}
  /** A request was started and has no definite answer, so it may have been applied. */
  | {status: 'unconfirmed'}
  /** The server refused the action. */
  | {status: 'failed'; failure: Failure}
  /** Waits for the user's answer to "Same sign?". */
  | {status: 'duplicate'; existingNotice: Notice};

interface ActionBase {
  /** Also the idempotency key. */
  id: string;
  userId: string;
  /** ISO 8601. */
  performedAt: string;
  state: ActionState;
}

export interface VoteAction extends ActionBase {
  type: 'vote';
  noticeId: string;
  noticeTitle: string;
  value: VoteValue;
}

export interface CommentAction extends ActionBase {
  type: 'comment';
  noticeId: string;
  noticeTitle: string;
  comment: NewComment;
}

/** What the user enters for a notice. Contacts stay as typed. */
export interface NoticeValues {
  title: string;
  body: string;
  businessName: string;
  category: Category | null;
  phones: string[];
  emails: string[];
  position: Coordinates | null;
}

export type Contacts = Pick<NoticeValues, 'phones' | 'emails'>;

export interface ValidNoticeValues extends NoticeValues {
  category: Category;
  position: Coordinates;
}

/** It has the id of its draft, and the id names the stored photo. */
export interface PublishAction extends ActionBase {
  type: 'publish';
  values: ValidNoticeValues;
  /** The device's region when the values were validated. */
  region: string;
  isDuplicateChecked: boolean;
}

export type QueuedAction = VoteAction | CommentAction | PublishAction;

export type Delivery =
  | {type: 'vote'; action: VoteAction; result: VoteResult}
  | {type: 'comment'; action: CommentAction; result: Comment}
  | {type: 'publish'; action: PublishAction; result: Notice};

type Recognition =
  | {status: 'pending'}
  /** `position` decided the country of the recognised phone numbers. */
  | {status: 'done'; position: Coordinates | null; hasText: boolean}
  | {status: 'failed'; failure: Failure}
  /** The draft came back from the queue, so the user has settled its values. */
  | {status: 'skipped'};

export interface Draft {
  id: string;
  userId: string;
  /** ISO 8601. */
  createdAt: string;
  values: NoticeValues;
  /** The latest values from OCR and the GPS. Only Review copies them to `values`. */
  suggestion: NoticeValues;
  /** The suggestion that Review last copied. A value that differs from it is the user's. */
  appliedSuggestion: NoticeValues;
  /** The contacts that came with the text in `values.body`, if any did. */
  bodyContacts?: Contacts;
  recognition: Recognition;
  /** The GPS fix was stale or inaccurate. */
  isPositionUncertain: boolean;
  /** Contacts were filled in after the user had started on the form. */
  hasUnseenContacts: boolean;
  /** Review shows the draft, or did when the app was killed. */
  isOpen: boolean;
  /** Why the server refused the draft's last version. */
  failure: Failure | null;
}

export interface Outbox {
  /** Every account's actions, oldest first. */
  actions: QueuedAction[];
  drafts: Draft[];
}
