import type {ReactElement} from 'react';
import {Pressable, type PressableProps} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

/** The base of every control: it has a role and a pressed state. */
export default function Touchable({
  className,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClassNames('active:opacity-60', className)}
      {...pressableProps}
    />
  );
}
