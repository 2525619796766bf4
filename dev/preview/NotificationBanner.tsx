import {useAtom} from 'jotai';
import {type ReactElement, useEffect} from 'react';

import {deviceStore} from '../device/deviceStore';
import {notificationBannerAtom} from '../device/notificationBanner';

const DISPLAY_DURATION_MS = 8000;

export default function NotificationBanner(): ReactElement | null {
  const [banner, setBanner] = useAtom(notificationBannerAtom, {
    store: deviceStore,
  });

  useEffect(() => {
    const timer = setTimeout(() => setBanner(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, setBanner]);

  if (banner === null) {
    return null;
  }

  const openNotification = (): void => {
    setBanner(null);
    banner.onPress();
  };

  return (
    <aside className="preview-notification" aria-label="System notification">
      <button type="button" onClick={openNotification}>
        <strong>{banner.notification.title}</strong>
        {banner.notification.body}
      </button>
      <button
        type="button"
        aria-label="Dismiss"
        onClick={() => setBanner(null)}>
        ×
      </button>
    </aside>
  );
}
