import {type ReactElement, useEffect} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  createReportBody,
  createReportBodyNoteMax,
} from '@/api/generated/validators';
import ControlledTextField from '@/components/form/ControlledTextField';
import FormScrollView from '@/components/form/FormScrollView';
import {showSubmitError} from '@/components/form/showSubmitError';
import SubmitBar from '@/components/form/SubmitBar';
import {useFormResolver} from '@/components/form/useFormResolver';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import DiscardChangesSheet from '@/modals/DiscardChangesSheet';
import type {RootScreenProps} from '@/navigation/types';
import {showToast} from '@/utils/showToast';

import ReasonPicker from './components/ReasonPicker';
import {useCreateReport} from './hooks/useCreateReport';

const reportFormSchema = createReportBody
  .pick({reason: true, note: true})
  .required();

export default function ReportScreen({
  navigation,
  route,
}: RootScreenProps<'Report'>): ReactElement {
  const {t} = useTranslation();
  const {mutate: createReport, isPending, isSuccess} = useCreateReport();
  const form = useForm({
    resolver: useFormResolver(reportFormSchema),
    defaultValues: {note: ''},
  });
  const reason = useController({control: form.control, name: 'reason'});
  const note = form.watch('note');

  // An effect, so that DiscardChangesSheet has released the screen by then.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  const submitReport = form.handleSubmit(values =>
    createReport(
      {...route.params, ...values},
      {
        onSuccess: () => showToast(t('reports.sent')),
        onError: error => showSubmitError(t, form, error),
      },
    ),
  );

  return (
    <SafeAreaScreen>
      <ScreenHeader title={t(`reports.title.${route.params.targetType}`)} />
      <FormScrollView>
        <ReasonPicker
          value={reason.field.value}
          onChange={reason.field.onChange}
        />
        <ControlledTextField
          control={form.control}
          name="note"
          label={t('reports.note')}
          hint={t('reports.noteHint', {
            length: note.length,
            max: createReportBodyNoteMax,
          })}
          multiline
        />
      </FormScrollView>
      <SubmitBar
        label={t('reports.submit')}
        error={
          reason.fieldState.invalid
            ? t('reports.reasonRequired')
            : form.formState.errors.root?.message
        }
        isLoading={isPending}
        onPress={() => void submitReport()}
      />
      <DiscardChangesSheet hasChanges={note.trim() !== '' && !isSuccess} />
    </SafeAreaScreen>
  );
}
