import './preview/fonts.css';
import './preview/phone.css';
import './preview/panel.css';

import {type ReactElement, type ReactNode, useSyncExternalStore} from 'react';

import DeveloperPanel from './preview/DeveloperPanel';
import NotificationBanner from './preview/NotificationBanner';
import SystemBars from './preview/SystemBars';

const wideWindowQuery = window.matchMedia('(min-width: 600px)');

function subscribeToWindowWidth(listener: () => void): () => void {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}

/**
 * A phone-sized window shows the app alone. A wide window loads this page again
 * in a phone-sized iframe, so that the app's window dimensions, sheets and
 * toasts are those of the frame.
 */
export default function PreviewFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isWideWindow = useSyncExternalStore(
    subscribeToWindowWidth,
    () => wideWindowQuery.matches,
  );

  if (isWideWindow) {
    return (
      <div className="preview-desktop">
        <div className="preview-phone">
          <iframe title="Vitrina" src={window.location.href} />
        </div>
        <DeveloperPanel />
      </div>
    );
  }

  return (
    <div className="preview-screen">
      {children}
      <SystemBars />
      <NotificationBanner />
    </div>
  );
}
