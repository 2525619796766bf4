import {useAtomValue, useSetAtom} from 'jotai';
import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CommentKind, type NewComment} from '@/api/generated/api';
import ActionBar from '@/components/ActionBar';
import Button from '@/components/Button';
import Chip from '@/components/Chip';
import ChipGroup from '@/components/form/ChipGroup';
import ControlledTextField from '@/components/form/ControlledTextField';
import FormScrollView from '@/components/form/FormScrollView';
import {useFormResolver} from '@/components/form/useFormResolver';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {COMMENT_KIND_ICONS} from '@/constant/commentKinds';
import {useNotice} from '@/hooks/useNotice';
import DiscardChangesSheet from '@/modals/DiscardChangesSheet';
import type {RootScreenProps} from '@/navigation/types';
import {queuedActionsAtom} from '@/offline/outboxAtoms';
import {editCommentAtom, enqueueCommentAtom} from '@/offline/queue/actionAtoms';
import {showToast} from '@/utils/showToast';

import {createCommentSchema, createCommentValues} from './commentForm';
import {useAmountLocale} from './hooks/useAmountLocale';
import SalarySection from './sections/SalarySection';

/** For a queued comment whose notice is no longer cached. */
const FALLBACK_CURRENCY = 'EUR';

/** Writes a comment, or with `actionId` edits one that is still in the queue. */
export default function CommentFormScreen({
  navigation,
  route,
}: RootScreenProps<'CommentForm'>): ReactElement {
  const {t} = useTranslation();
  const {noticeId, actionId} = route.params;
  const locale = useAmountLocale();
  const {data: notice} = useNotice(noticeId);
  const enqueueComment = useSetAtom(enqueueCommentAtom);
  const editComment = useSetAtom(editCommentAtom);
  const queuedAction = useAtomValue(queuedActionsAtom)
    .filter(action => action.type === 'comment')
    .find(({id}) => id === actionId);

  const [defaultValues] = useState(() =>
    createCommentValues(
      queuedAction?.comment,
      notice?.currency ?? FALLBACK_CURRENCY,
      locale.language,
    ),
  );
  const {control, handleSubmit, formState} = useForm({
    defaultValues,
    resolver: useFormResolver(
      useMemo(() => createCommentSchema(t, locale), [locale, t]),
    ),
  });
  const {dirtyFields, isSubmitting, isSubmitSuccessful} = formState;
  const {field: kind} = useController({control, name: 'kind'});

  // Leaving waits for the render that has lifted the discard guard.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  const submitComment = (comment: NewComment): void => {
    if (actionId === undefined) {
      enqueueComment({noticeId, noticeTitle: notice?.title ?? '', comment});
    } else if (!editComment({id: actionId, comment})) {
      showToast(t('comments.form.alreadySent'));
    }
  };

  return (
    <SafeAreaScreen>
      <ScreenHeader
        title={t(actionId ? 'comments.form.editTitle' : 'comments.form.title')}
      />
      <FormScrollView>
        <ChipGroup role="radiogroup" label={t('comments.form.kind')}>
          {Object.values(CommentKind).map(value => (
            <Chip
              key={value}
              role="radio"
              icon={COMMENT_KIND_ICONS[value]}
              label={t(`comments.kind.${value}`)}
              isSelected={kind.value === value}
              onPress={() => kind.onChange(value)}
            />
          ))}
        </ChipGroup>
        {kind.value === 'salary' && (
          <SalarySection
            control={control}
            defaultCurrency={defaultValues.currency}
          />
        )}
        <ControlledTextField
          multiline
          control={control}
          name="text"
          label={t('comments.form.text')}
          placeholder={t(`comments.form.placeholder.${kind.value}`)}
          hint={t('comments.form.hint')}
        />
      </FormScrollView>
      <ActionBar>
        <Button
          label={t('comments.form.submit')}
          isLoading={isSubmitting || isSubmitSuccessful}
          onPress={() => void handleSubmit(submitComment)()}
        />
      </ActionBar>
      <DiscardChangesSheet
        hasChanges={
          !isSubmitSuccessful &&
          Boolean(dirtyFields.text || dirtyFields.amountText)
        }
      />
    </SafeAreaScreen>
  );
}
