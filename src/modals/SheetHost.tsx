import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useAtomValue} from 'jotai';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {openSheetCountAtom} from '@/atoms/openSheetCount';

/** Draws sheets above `children`, which screen readers skip while one is open. */
export default function SheetHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isCovered = useAtomValue(openSheetCountAtom) > 0;
  return (
    <BottomSheetModalProvider>
      <View
        // Unflattening this view would reparent the native screens.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className="flex-1">
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
