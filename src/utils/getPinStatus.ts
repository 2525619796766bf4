import type {Notice} from '@/api/generated/api';

export type PinStatus = 'verified' | 'open' | 'uncertain';

export function getPinStatus({
  verified,
  openVotes,
  filledVotes,
}: Pick<Notice, 'verified' | 'openVotes' | 'filledVotes'>): PinStatus {
  if (verified) {
    return 'verified';
  }
  return openVotes > filledVotes ? 'open' : 'uncertain';
}
