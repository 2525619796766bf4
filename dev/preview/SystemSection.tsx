import type {ReactElement} from 'react';

import type {DeviceSettings} from '../device/deviceSettings';
import {deliverLink, updateSettings} from '../device/deviceStore';
import SelectField from './SelectField';

const REGION_LABELS: Record<string, string> = {
  HU: 'Hungary',
  PL: 'Poland',
  GB: 'United Kingdom',
  DE: 'Germany',
  US: 'United States',
};

const LANGUAGE_LABELS: Record<string, string> = {
  en: 'English',
  hu: 'Hungarian',
  pl: 'Polish',
  de: 'German',
};

export default function SystemSection({
  isOnline,
  region,
  language,
}: Pick<DeviceSettings, 'isOnline' | 'region' | 'language'>): ReactElement {
  return (
    <section>
      <h2>System</h2>
      <div className="panel-row">
        <SelectField
          label="Connection"
          value={isOnline ? 'online' : 'offline'}
          options={{online: 'Online', offline: 'Offline'}}
          onChange={value => updateSettings({isOnline: value === 'online'})}
        />
        <SelectField
          label="Region"
          value={region}
          options={REGION_LABELS}
          onChange={value => updateSettings({region: value})}
        />
        <SelectField
          label="Device language"
          value={language}
          options={LANGUAGE_LABELS}
          onChange={value => updateSettings({language: value})}
        />
      </div>
      <form
        className="panel-row"
        action={formData => deliverLink(formData.get('url') as string)}>
        <label>
          Incoming link
          <input name="url" required placeholder="vitrina://n/…" />
        </label>
        <button type="submit">Open</button>
      </form>
    </section>
  );
}
