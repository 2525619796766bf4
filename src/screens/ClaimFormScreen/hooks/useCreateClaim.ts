import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import {useAdapters} from '@/adapters/AdaptersContext';
import {MY_CLAIMS_KEY} from '@/api/accountKeys';
import {useApi} from '@/api/ApiContext';
import {type Claim, createClaim} from '@/api/generated/api';
import {UPLOAD_TIMEOUT_MS} from '@/offline/storedPhotos';

import type {ClaimValues} from '../claimFormSchema';

type ClaimSubmission = ClaimValues & {code?: string};

export function useCreateClaim(
  noticeId: string,
): UseMutationResult<Claim, Error, ClaimSubmission> {
  const api = useApi();
  const {files} = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({email, code, photoUri, ...claim}) => {
      const proof =
        claim.proofType === 'email'
          ? {email, code}
          : {photo: await files.createUploadPart({uri: photoUri})};
      return createClaim(
        noticeId,
        {...claim, ...proof},
        {...api, timeout: UPLOAD_TIMEOUT_MS},
      );
    },
    onSuccess: () => queryClient.invalidateQueries({queryKey: MY_CLAIMS_KEY}),
  });
}
