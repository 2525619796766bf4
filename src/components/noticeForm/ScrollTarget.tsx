import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';
import {View} from 'react-native';

interface ScrollTargetProps {
  ref: Ref<{focus: () => void}>;
  onScrollTo: (offsetY: number) => void;
  children: ReactNode;
}

/** Lets the form "focus" an invalid field that has no text input, by scrolling to it. */
export default function ScrollTarget({
  ref,
  onScrollTo,
  children,
}: ScrollTargetProps): ReactElement {
  const offsetYRef = useRef(0);
  useImperativeHandle(ref, () => ({
    focus: () => onScrollTo(offsetYRef.current),
  }));
  return (
    <View
      className="gap-1.5"
      onLayout={({nativeEvent}) => {
        offsetYRef.current = nativeEvent.layout.y;
      }}>
      {children}
    </View>
  );
}
