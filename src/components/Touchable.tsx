import type {ReactElement} from 'react';
import {Platform, Pressable, type PressableProps} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

/** The base of every control: it has a role and a pressed state. */
export default function Touchable({
  role = 'button',
  className,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <Pressable
      // iOS has no trait for `tab`, so VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      className={mergeClassNames('active:opacity-60', className)}
      {...pressableProps}
    />
  );
}
