import {
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';

export interface FocusHandle {
  focus: () => void;
}

/**
 * Gives `ref` a `focus` method that calls `onFocus` after the next render,
 * because a form focuses an invalid field before its error is rendered.
 */
export function useDeferredFocus(
  ref: Ref<FocusHandle> | undefined,
  onFocus: () => void,
): void {
  const [requestCount, setRequestCount] = useState(0);
  useImperativeHandle(
    ref,
    () => ({focus: () => setRequestCount(count => count + 1)}),
    [],
  );
  const handleRequest = useEffectEvent(onFocus);
  useEffect(() => {
    if (requestCount > 0) {
      handleRequest();
    }
  }, [requestCount]);
}
