import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {deviceStore, settingsAtom} from '../device/deviceStore';
import CameraSection from './CameraSection';
import EventsSection from './EventsSection';
import PermissionsSection from './PermissionsSection';
import PositionSection from './PositionSection';
import SystemSection from './SystemSection';

export default function DeveloperPanel(): ReactElement {
  const settings = useAtomValue(settingsAtom, {store: deviceStore});

  return (
    <aside className="panel" aria-label="Simulated phone">
      <h1>Simulated phone</h1>
      <p>Reload the page to restart the app.</p>
      <PositionSection {...settings} />
      <CameraSection {...settings} />
      <PermissionsSection {...settings} />
      <SystemSection {...settings} />
      <EventsSection />
    </aside>
  );
}
