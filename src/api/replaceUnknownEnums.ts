import {
  Category,
  ClaimState,
  HealthStatus,
  NoticeStatus,
  Rank,
  RejectionReason,
  ReportState,
  SalaryPeriod,
} from './generated/api';

interface EnumField {
  knownValues: Record<string, string>;
  fallback: string | null;
}

// By field name, so `knownValues` covers every schema that uses the name.
// `kind` needs a fallback per schema: CommentRow and NotificationRow have theirs.
const ENUM_FIELDS: Partial<Record<string, EnumField>> = {
  category: {knownValues: Category, fallback: Category.other},
  suggestedCategory: {knownValues: Category, fallback: Category.other},
  rank: {knownValues: Rank, fallback: Rank.Master},
  nextRank: {knownValues: Rank, fallback: null},
  rejectionReason: {
    knownValues: RejectionReason,
    fallback: RejectionReason.moderatorDecision,
  },
  salaryPeriod: {knownValues: SalaryPeriod, fallback: null},
  status: {
    knownValues: {...NoticeStatus, ...HealthStatus},
    fallback: NoticeStatus.Expired,
  },
  state: {
    knownValues: {...ClaimState, ...ReportState},
    fallback: ClaimState.Pending,
  },
};

function replaceFieldValue(name: string, value: unknown): unknown {
  const field = ENUM_FIELDS[name];
  return field && typeof value === 'string' && !(value in field.knownValues)
    ? field.fallback
    : replaceUnknownEnums(value);
}

/** Copies parsed JSON from the server, with a fallback for each enum value that this build does not know. */
export function replaceUnknownEnums(json: unknown): unknown {
  if (Array.isArray(json)) {
    return json.map(replaceUnknownEnums);
  }
  if (typeof json !== 'object' || json === null) {
    return json;
  }
  return Object.fromEntries(
    Object.entries(json).map(([name, value]) => [
      name,
      replaceFieldValue(name, value),
    ]),
  );
}
