import type {BackButtonAdapter} from '@/adapters/types';

/** The Escape key stands in for Android's back button. */
export function createBrowserBackButton(): BackButtonAdapter {
  const listeners = new Set<() => void>();

  // The capture phase, because react-native-web stops key events in text inputs.
  window.addEventListener(
    'keydown',
    ({key}) => {
      if (key === 'Escape') {
        Array.from(listeners).at(-1)?.();
      }
    },
    {capture: true},
  );

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
