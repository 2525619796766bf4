import {type ReactElement, useEffect, useRef} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type ScrollView, View} from 'react-native';

import {type Notice, ProofType} from '@/api/generated/api';
import AppText from '@/components/AppText';
import ControlledTextField from '@/components/form/ControlledTextField';
import {emailInputProps} from '@/components/form/emailInputProps';
import SegmentedField from '@/components/form/SegmentedField';
import FormScrollView from '@/components/form/FormScrollView';
import NoticeThumbnail from '@/components/notice/NoticeThumbnail';

import type {ClaimValues} from '../claimFormSchema';
import ProofPhotoField from '../components/ProofPhotoField';

const PROOF_TYPES = Object.values(ProofType);

interface ClaimFieldsSectionProps {
  control: Control<ClaimValues>;
  notice: Notice | null | undefined;
}

export default function ClaimFieldsSection({
  control,
  notice,
}: ClaimFieldsSectionProps): ReactElement {
  const {t} = useTranslation();
  const {field: proofType} = useController({control, name: 'proofType'});
  const scrollRef = useRef<ScrollView>(null);

  // On a small screen the photo buttons are below the viewport.
  useEffect(() => {
    if (proofType.value === 'photo') {
      scrollRef.current?.scrollToEnd();
    }
  }, [proofType.value]);

  return (
    <FormScrollView ref={scrollRef}>
      <View className="gap-2.5 rounded-card bg-brand-tint p-3.5">
        {notice && (
          <View className="flex-row items-center gap-3">
            <NoticeThumbnail
              uri={notice.thumbUrl}
              category={notice.category}
              size={48}
            />
            <AppText variant="heading" numberOfLines={2} className="flex-1">
              {notice.title}
            </AppText>
          </View>
        )}
        <AppText variant="caption" color="secondary">
          {t('claims.form.description')}
        </AppText>
      </View>
      <ControlledTextField
        control={control}
        name="businessName"
        label={t('claims.form.businessName')}
        autoCapitalize="words"
      />
      <ControlledTextField
        control={control}
        name="role"
        label={t('claims.form.role')}
        placeholder={t('claims.form.rolePlaceholder')}
      />
      <SegmentedField
        label={t('claims.form.proof')}
        options={PROOF_TYPES}
        getOptionLabel={option => t(`claims.form.proofType.${option}`)}
        value={proofType.value}
        onChange={proofType.onChange}
      />
      {proofType.value === 'email' ? (
        <ControlledTextField
          {...emailInputProps}
          control={control}
          name="email"
          label={t('claims.form.email')}
          hint={t('claims.form.emailHint')}
        />
      ) : (
        <ProofPhotoField control={control} />
      )}
    </FormScrollView>
  );
}
