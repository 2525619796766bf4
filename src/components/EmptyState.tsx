import type {FC, ReactElement} from 'react';
import {View} from 'react-native';
import type {SvgProps} from 'react-native-svg';

import {useIsShortScreen} from '@/hooks/useIsShortScreen';

import AppText from './AppText';
import Button, {type ButtonProps} from './Button';

const ILLUSTRATION_ASPECT_RATIO = 240 / 200;

type EmptyStateAction = Pick<
  ButtonProps,
  'label' | 'onPress' | 'icon' | 'isLoading'
>;

interface EmptyStateProps {
  illustration: FC<SvgProps>;
  title: string;
  description?: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

/** Grows to fill its parent, which must scroll so that large text fits. */
export default function EmptyState({
  illustration: Illustration,
  title,
  description,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const height = useIsShortScreen() ? 104 : 168;
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-4">
      <View aria-hidden className="mb-1">
        <Illustration
          width={height * ILLUSTRATION_ASPECT_RATIO}
          height={height}
        />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="subtitle" color="secondary" className="text-center">
          {description}
        </AppText>
      )}
      {action && <Button {...action} className="mt-3 px-6" />}
      {secondaryAction && <Button {...secondaryAction} variant="link" />}
    </View>
  );
}
