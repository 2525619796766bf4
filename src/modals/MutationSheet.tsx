import {useMutation} from '@tanstack/react-query';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '@/api/errors';
import {showToast} from '@/utils/showToast';

import ConfirmSheet from './ConfirmSheet';

interface MutationSheetProps
  extends Omit<
    ComponentProps<typeof ConfirmSheet>,
    'onConfirm' | 'isLoading' | 'error'
  > {
  /** Sends the request and updates the cache. */
  onConfirm: () => Promise<void>;
  successMessage: string;
  /** Called after the sheet has been told to close. */
  onSuccess?: () => void;
}

/** Confirms a request. It stays open with the cause when the request fails. */
export default function MutationSheet({
  onConfirm,
  successMessage,
  onSuccess,
  onClose,
  ...sheetProps
}: MutationSheetProps): ReactElement {
  const {t} = useTranslation();
  const mutation = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => {
      onClose();
      showToast(successMessage);
      onSuccess?.();
    },
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={mutation.isPending}
      error={mutation.isError ? getErrorMessage(t, mutation.error) : undefined}
      onConfirm={() => mutation.mutate()}
      onClose={() => {
        mutation.reset();
        onClose();
      }}
    />
  );
}
