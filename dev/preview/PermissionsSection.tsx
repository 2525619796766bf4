import type {ReactElement} from 'react';

import type {PermissionName, PermissionStatus} from '@/adapters/types';

import type {DeviceSettings} from '../device/deviceSettings';
import {updateSettings} from '../device/deviceStore';
import SelectField from './SelectField';

const PERMISSIONS: {name: PermissionName; label: string}[] = [
  {name: 'location', label: 'Location'},
  {name: 'camera', label: 'Camera'},
  {name: 'notifications', label: 'Notifications'},
];

const STATUS_LABELS: Record<PermissionStatus, string> = {
  requestable: 'Can be asked',
  granted: 'Granted',
  blocked: 'Blocked',
};

const ANSWER_LABELS: Record<PermissionStatus, string> = {
  granted: 'Allow',
  requestable: 'Deny once',
  blocked: 'Block',
};

export default function PermissionsSection({
  permissions,
  promptAnswers,
}: Pick<DeviceSettings, 'permissions' | 'promptAnswers'>): ReactElement {
  return (
    <section>
      <h2>Permissions</h2>
      <div className="panel-row">
        {PERMISSIONS.map(({name, label}) => (
          <SelectField
            key={name}
            label={label}
            value={permissions[name]}
            options={STATUS_LABELS}
            onChange={status => updateSettings({permissions: {[name]: status}})}
          />
        ))}
      </div>
      <div className="panel-row">
        {PERMISSIONS.map(({name, label}) => (
          <SelectField
            key={name}
            label={`${label} prompt`}
            value={promptAnswers[name]}
            options={ANSWER_LABELS}
            onChange={status =>
              updateSettings({promptAnswers: {[name]: status}})
            }
          />
        ))}
      </div>
    </section>
  );
}
