import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useSetAtom} from 'jotai';
import {
  type FC,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAdapters} from '@/adapters/AdaptersContext';
import {openSheetCountAtom} from '@/atoms/openSheetCount';
import AppText from '@/components/AppText';

export interface SheetControlProps {
  isVisible: boolean;
  /** Called when the user drags the sheet down, taps outside or presses Back. */
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  children: ReactNode;
  /** Stays in view while the content scrolls, and pads the bottom inset itself. */
  footerComponent?: FC<BottomSheetFooterProps>;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

// The library's own background and handle announce English labels.
function Background({style}: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-sheet bg-white" style={style} />;
}

function Handle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-disabled" />
    </View>
  );
}

/** A bottom sheet as tall as its content, which scrolls when it does not fit. */
export default function Sheet({
  isVisible,
  onClose,
  title,
  children,
  footerComponent,
}: SheetProps): ReactElement {
  const {backButton} = useAdapters();
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const hasFooter = footerComponent !== undefined;

  useEffect(() => {
    if (isVisible) {
      // The keyboard would cover the sheet.
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [isVisible, setOpenSheetCount]);

  useEffect(
    () => (isVisible ? backButton.subscribe(onClose) : undefined),
    [backButton, isVisible, onClose],
  );

  const handleDismiss = (): void => {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  };

  const paddingBottom = hasFooter ? 0 : insets.bottom + 12;

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      maxDynamicContentSize={height - insets.top - 12}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      footerComponent={footerComponent}
      handleComponent={Handle}>
      <BottomSheetScrollView enableFooterMarginAdjustment={hasFooter}>
        <View
          role="dialog"
          // The footer is rendered outside this view, and must stay reachable.
          aria-modal={!hasFooter}
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={{paddingBottom}}>
          <AppText role="heading" variant="title" className="px-5 pb-3 pt-2">
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
