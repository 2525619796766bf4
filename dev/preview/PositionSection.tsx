import type {ReactElement} from 'react';

import type {Coordinates} from '@/adapters/types';

import {type DeviceSettings, POSITIONS} from '../device/deviceSettings';
import {updateSettings} from '../device/deviceStore';
import NumberField from './NumberField';

const PRESETS: Record<string, Coordinates | null> = {
  Budapest: POSITIONS.budapest,
  '2 km away': POSITIONS.budapestTwoKmAway,
  Warsaw: POSITIONS.warsaw,
  London: POSITIONS.london,
  'No fix': null,
};

export default function PositionSection({
  position,
  accuracyMeters,
}: Pick<DeviceSettings, 'position' | 'accuracyMeters'>): ReactElement {
  return (
    <section>
      <h2>Position</h2>
      <div className="panel-row">
        {Object.entries(PRESETS).map(([label, preset]) => (
          <button
            key={label}
            type="button"
            aria-pressed={
              preset?.lat === position?.lat && preset?.lng === position?.lng
            }
            onClick={() => updateSettings({position: preset})}>
            {label}
          </button>
        ))}
      </div>
      {position && (
        <div className="panel-row">
          <NumberField
            label="Latitude"
            value={position.lat}
            onChange={lat => updateSettings({position: {...position, lat}})}
          />
          <NumberField
            label="Longitude"
            value={position.lng}
            onChange={lng => updateSettings({position: {...position, lng}})}
          />
          <NumberField
            label="Accuracy (m)"
            value={accuracyMeters}
            onChange={value => updateSettings({accuracyMeters: value})}
          />
        </div>
      )}
    </section>
  );
}
