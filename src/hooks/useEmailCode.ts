import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {useApi} from '@/api/ApiContext';
import {ApiError} from '@/api/errors';
import {requestClaimCode, requestSignInCode} from '@/api/generated/api';
import {languageAtom} from '@/atoms/preferences';

const codeRequests = {signIn: requestSignInCode, claim: requestClaimCode};

export type CodePurpose = keyof typeof codeRequests;

export interface SentCode {
  email: string;
  /** Milliseconds since the epoch. */
  resendAt: number;
}

/** Mails a six-digit code to the address passed to `mutate`. */
export function useEmailCode(
  purpose: CodePurpose,
): UseMutationResult<SentCode, Error, string> {
  const api = useApi();
  const language = useAtomValue(languageAtom);

  async function requestCode(email: string): Promise<number> {
    try {
      const delivery = await codeRequests[purpose]({email, language}, api);
      return delivery.resendAfterSeconds;
    } catch (error) {
      // A code was mailed moments ago, so the user can go on and enter that one.
      if (error instanceof ApiError && error.code === 'codeResendTooSoon') {
        return error.retryAfterSeconds ?? 0;
      }
      throw error;
    }
  }

  return useMutation({
    mutationFn: async email => {
      const resendAfterSeconds = await requestCode(email);
      return {email, resendAt: Date.now() + resendAfterSeconds * 1000};
    },
  });
}
