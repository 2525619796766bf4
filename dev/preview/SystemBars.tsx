import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {deviceStore, settingsAtom} from '../device/deviceStore';

export default function SystemBars(): ReactElement {
  const {isOnline} = useAtomValue(settingsAtom, {store: deviceStore});

  return (
    <div aria-hidden className="preview-system-bars">
      <div className="preview-clock" />
      <div className="preview-indicators" data-online={isOnline} />
      <div className="preview-home-indicator" />
    </div>
  );
}
