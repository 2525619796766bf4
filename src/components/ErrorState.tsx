import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage, isNetworkError} from '@/api/errors';
import ErrorIllustration from '@/assets/illustrations/error.svg';
import OfflineIllustration from '@/assets/illustrations/offline.svg';

import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export default function ErrorState({
  error,
  onRetry,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const isUnreachable = isNetworkError(error);
  return (
    <EmptyState
      illustration={isUnreachable ? OfflineIllustration : ErrorIllustration}
      title={t(isUnreachable ? 'common.noConnection' : 'common.loadFailed')}
      description={getErrorMessage(t, error)}
      action={{label: t('common.retry'), icon: RotateCw, onPress: onRetry}}
    />
  );
}
