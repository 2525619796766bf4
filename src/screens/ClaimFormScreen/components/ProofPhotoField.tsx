import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {type ReactElement, useState} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import {useAdapters} from '@/adapters/AdaptersContext';
import type {LocalPhoto} from '@/adapters/types';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FieldError from '@/components/form/FieldError';
import {usePermission} from '@/hooks/usePermission';
import PermissionSheet from '@/modals/PermissionSheet';

import type {ClaimValues} from '../claimFormSchema';

const MAX_SIDE_PIXELS = 1600;

export default function ProofPhotoField({
  control,
}: {
  control: Control<ClaimValues>;
}): ReactElement {
  const {t} = useTranslation();
  const {photos} = useAdapters();
  const permission = usePermission('camera');
  const {field} = useController({control, name: 'photoUri'});
  const [pickerError, setPickerError] = useState<string>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function attachPhoto(
    selection: Promise<LocalPhoto | null>,
    failureMessage: string,
  ): Promise<void> {
    setPickerError(undefined);
    try {
      const photo = await selection;
      if (photo !== null) {
        field.onChange((await photos.compress(photo, MAX_SIDE_PIXELS)).uri);
      }
    } catch {
      setPickerError(failureMessage);
    }
  }

  async function takePhoto(): Promise<void> {
    if ((await permission.request()) === 'granted') {
      await attachPhoto(
        photos.takeWithSystemCamera(),
        t('claims.form.cameraUnavailable'),
      );
    } else {
      setIsSheetVisible(true);
    }
  }

  return (
    <View className="gap-2">
      <AppText variant="caption" color="secondary">
        {t('claims.form.photoHint')}
      </AppText>
      {field.value !== '' && (
        <Image
          accessible
          aria-label={t('claims.form.photoPreview')}
          resizeMode="contain"
          source={{uri: field.value}}
          className="h-40 w-full rounded-input bg-surface"
        />
      )}
      <FieldError message={pickerError} />
      <Button
        variant="outline"
        icon={Camera}
        label={t('claims.form.takePhoto')}
        onPress={() => void takePhoto()}
      />
      <Button
        variant="outline"
        icon={Images}
        label={t('claims.form.pickPhoto')}
        onPress={() =>
          void attachPhoto(
            photos.pickFromGallery(),
            t('errors.api.photoUnsupported'),
          )
        }
      />
      <PermissionSheet
        name="camera"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
