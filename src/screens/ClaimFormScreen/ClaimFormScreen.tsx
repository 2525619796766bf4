import {type ReactElement, useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {hasErrorCode} from '@/api/errors';
import CodeForm from '@/components/account/CodeForm';
import {showSubmitError} from '@/components/form/showSubmitError';
import SubmitBar from '@/components/form/SubmitBar';
import {useFormResolver} from '@/components/form/useFormResolver';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {useBackButton} from '@/hooks/useBackButton';
import {type SentCode, useEmailCode} from '@/hooks/useEmailCode';
import {useNotice} from '@/hooks/useNotice';
import {useProfile} from '@/hooks/useProfile';
import DiscardChangesSheet from '@/modals/DiscardChangesSheet';
import type {RootScreenProps} from '@/navigation/types';
import {showToast} from '@/utils/showToast';

import {claimFormSchema, type ClaimValues} from './claimFormSchema';
import {useCreateClaim} from './hooks/useCreateClaim';
import ClaimFieldsSection from './sections/ClaimFieldsSection';

export default function ClaimFormScreen({
  navigation,
  route,
}: RootScreenProps<'ClaimForm'>): ReactElement {
  const {t} = useTranslation();
  const {noticeId} = route.params;
  const {data: notice} = useNotice(noticeId);
  const {data: profile} = useProfile();
  const claim = useCreateClaim(noticeId);
  const emailCode = useEmailCode('claim');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const form = useForm<ClaimValues>({
    resolver: useFormResolver(claimFormSchema),
    defaultValues: {
      businessName: notice?.businessName ?? '',
      role: '',
      proofType: 'email',
      email: profile?.email ?? '',
      photoUri: '',
    },
  });
  const {errors, isDirty} = form.formState;
  const closeCodeForm =
    sentCode === null ? undefined : (): void => setSentCode(null);
  useBackButton(closeCodeForm);

  // An effect, so that DiscardChangesSheet has released the screen by then.
  useEffect(() => {
    if (claim.isSuccess) {
      showToast(t('claims.form.sent'));
      navigation.replace('MyClaims');
    }
  }, [claim.isSuccess, navigation, t]);

  const showError = (error: unknown): void => showSubmitError(t, form, error);

  const submitForm = form.handleSubmit(values =>
    values.proofType === 'email'
      ? emailCode.mutate(values.email, {
          onSuccess: setSentCode,
          onError: showError,
        })
      : claim.mutate(values, {onError: showError}),
  );

  async function submitCode(code: string): Promise<void> {
    try {
      await claim.mutateAsync({
        ...claimFormSchema.parse(form.getValues()),
        code,
      });
    } catch (error) {
      if (!hasErrorCode(error, 'validationFailed')) {
        throw error;
      }
      setSentCode(null);
      showError(error);
    }
  }

  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('claims.form.title')} onBack={closeCodeForm} />
      {sentCode === null ? (
        <>
          <ClaimFieldsSection control={form.control} notice={notice} />
          <SubmitBar
            label={t(
              form.watch('proofType') === 'email'
                ? 'auth.email.submit'
                : 'claims.form.submit',
            )}
            // A missing photo cannot take the focus, so its field may be out of view.
            error={
              errors.photoUri
                ? t('claims.form.photoRequired')
                : errors.root?.message
            }
            isLoading={emailCode.isPending || claim.isPending}
            onPress={() => void submitForm()}
          />
        </>
      ) : (
        <CodeForm
          purpose="claim"
          sentCode={sentCode}
          onSubmit={submitCode}
          onChangeAddress={closeCodeForm}
        />
      )}
      <DiscardChangesSheet hasChanges={isDirty && !claim.isSuccess} />
    </SafeAreaScreen>
  );
}
