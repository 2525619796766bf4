import {useNavigation} from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAdapters} from '@/adapters/AdaptersContext';
import type {CameraHandle, LocalPhoto} from '@/adapters/types';
import IconButton from '@/components/IconButton';
import {useIsForeground} from '@/hooks/useIsForeground';

import CameraMessage from '../components/CameraMessage';
import FrameGuide from '../components/FrameGuide';
import LocationChip from '../components/LocationChip';
import ShutterButton from '../components/ShutterButton';
import {useCapturePermissions} from '../hooks/useCapturePermissions';
import {useDraftCapture} from '../hooks/useDraftCapture';
import {usePositionFix} from '../hooks/usePositionFix';

interface CameraSectionProps {
  isFocused: boolean;
  /** The draft whose photo is being retaken. */
  replacedDraftId?: string;
}

export default function CameraSection({
  isFocused,
  replacedDraftId,
}: CameraSectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {CameraView, photos, permissions} = useAdapters();
  const isActive = useIsForeground() && isFocused;
  const {camera, location} = useCapturePermissions(isFocused);
  const fixQuery = usePositionFix(isActive && location.status === 'granted');
  const latestFix = location.status === 'granted' ? fixQuery.data : undefined;
  const {captureWithCamera, captureFromGallery, isBusy} = useDraftCapture(
    latestFix,
    replacedDraftId,
  );

  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{hasFlash: boolean}>();
  const [hasFailed, setHasFailed] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);

  // Another app may only have been holding the camera, so each visit tries again.
  useEffect(() => {
    if (!isFocused) {
      setHasFailed(false);
      setCapabilities(undefined);
    }
  }, [isFocused]);

  const isGranted = camera.status === 'granted';
  const takePhoto = async (): Promise<LocalPhoto | null> =>
    cameraRef.current
      ? cameraRef.current.takePhoto({isFlashOn})
      : photos.takeWithSystemCamera();
  const galleryAction = {
    label: t('capture.gallery'),
    onPress: captureFromGallery,
  };

  return (
    <>
      <View className="min-h-16 flex-row items-center justify-between gap-2 px-2">
        <IconButton
          icon={X}
          iconColor="white"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        {isGranted && (
          <LocationChip
            permission={location}
            fix={latestFix}
            hasFailed={fixQuery.errorUpdateCount > 0}
          />
        )}
        <View className="w-11">
          {isGranted && capabilities?.hasFlash && (
            <IconButton
              icon={isFlashOn ? Zap : ZapOff}
              iconColor={isFlashOn ? 'accent' : 'white'}
              isIconFilled={isFlashOn}
              label={t(isFlashOn ? 'capture.flashOff' : 'capture.flashOn')}
              onPress={() => setIsFlashOn(!isFlashOn)}
            />
          )}
        </View>
      </View>

      <View className="flex-1 overflow-hidden">
        {/* Only the focused screen holds a camera session: Retake opens above the tab. */}
        {isFocused && isGranted && !hasFailed && (
          <>
            <CameraView
              ref={cameraRef}
              isActive={isActive}
              onReady={setCapabilities}
              onError={() => {
                setCapabilities(undefined);
                setHasFailed(true);
              }}
            />
            <FrameGuide />
          </>
        )}
        {isGranted && hasFailed && (
          <CameraMessage
            title={t('capture.unavailable.title')}
            description={t('capture.unavailable.description')}
            action={{
              label: t('capture.unavailable.action'),
              onPress: () => captureWithCamera(takePhoto),
            }}
            secondaryAction={galleryAction}
          />
        )}
        {camera.status === 'requestable' && (
          <CameraMessage
            title={t('capture.permission.title')}
            description={t('capture.permission.description')}
            action={{
              label: t('capture.permission.action'),
              onPress: () => void camera.request(),
            }}
            secondaryAction={galleryAction}
          />
        )}
        {camera.status === 'blocked' && (
          <CameraMessage
            title={t('common.permission.camera.title')}
            description={t('common.permission.camera.description')}
            action={{
              label: t('common.permission.openSettings'),
              onPress: () => void permissions.openSettings(),
            }}
            secondaryAction={galleryAction}
          />
        )}
      </View>

      {isGranted && !hasFailed && (
        <View className="h-[20%] min-h-28 flex-row items-center justify-between px-10">
          <IconButton
            icon={Images}
            iconColor="white"
            label={t('capture.gallery')}
            className="size-[52px] rounded-button bg-white/15"
            onPress={captureFromGallery}
          />
          <ShutterButton
            isDisabled={capabilities === undefined}
            isBusy={isBusy}
            onPress={() => captureWithCamera(takePhoto)}
          />
          <View className="w-[52px]" />
        </View>
      )}
    </>
  );
}
