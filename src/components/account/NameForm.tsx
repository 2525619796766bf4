import User from 'lucide-react-native/icons/user';
import {type ReactElement, useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {displayNameSchema} from '@/account/formSchemas';
import {
  updateProfileBodyDisplayNameMax,
  updateProfileBodyDisplayNameMin,
} from '@/api/generated/validators';
import TrophyIllustration from '@/assets/illustrations/trophy.svg';
import ControlledTextField from '@/components/form/ControlledTextField';
import FormIntro from '@/components/form/FormIntro';
import FormScrollView from '@/components/form/FormScrollView';
import {showSubmitError} from '@/components/form/showSubmitError';
import SubmitBar from '@/components/form/SubmitBar';
import {useFormResolver} from '@/components/form/useFormResolver';
import {useUpdateProfile} from '@/hooks/useUpdateProfile';
import DiscardChangesSheet from '@/modals/DiscardChangesSheet';

const nameFormSchema = z.object({displayName: displayNameSchema});

interface NameFormProps {
  initialName: string;
  submitLabel: string;
  /** Must keep its identity between renders. */
  onSaved: () => void;
}

export default function NameForm({
  initialName,
  submitLabel,
  onSaved,
}: NameFormProps): ReactElement {
  const {t} = useTranslation();
  const {mutate: updateProfile, isPending, isSuccess} = useUpdateProfile();
  const form = useForm({
    resolver: useFormResolver(nameFormSchema),
    defaultValues: {displayName: initialName},
  });
  const {errors, isDirty} = form.formState;

  // An effect, so that DiscardChangesSheet has released the screen by then.
  useEffect(() => {
    if (isSuccess) {
      onSaved();
    }
  }, [isSuccess, onSaved]);

  const submitName = (): void =>
    void form.handleSubmit(values =>
      updateProfile(values, {
        onError: error => showSubmitError(t, form, error),
      }),
    )();

  return (
    <>
      <FormScrollView>
        <FormIntro
          illustration={TrophyIllustration}
          title={t('auth.name.title')}
          description={t('auth.name.description')}
        />
        <ControlledTextField
          control={form.control}
          name="displayName"
          label={t('auth.name.label')}
          hint={t('auth.name.hint', {
            min: updateProfileBodyDisplayNameMin,
            max: updateProfileBodyDisplayNameMax,
          })}
          icon={User}
          autoFocus
          autoCapitalize="words"
          autoComplete="nickname"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submitName}
        />
      </FormScrollView>
      <SubmitBar
        label={submitLabel}
        error={errors.root?.message}
        isLoading={isPending}
        onPress={submitName}
      />
      <DiscardChangesSheet hasChanges={isDirty && !isSuccess} />
    </>
  );
}
