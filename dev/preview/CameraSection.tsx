import {type ReactElement, useRef} from 'react';

import type {DeviceSettings, SampleSignName} from '../device/deviceSettings';
import {setCameraFile, updateSettings} from '../device/deviceStore';
import {SAMPLE_SIGN_URLS} from '../signs/sampleSigns';

const SAMPLE_SIGNS: {name: SampleSignName; label: string}[] = [
  {name: 'hungarian', label: 'Hungarian sign'},
  {name: 'polish', label: 'Polish sign'},
  {name: 'english', label: 'English sign'},
];

export default function CameraSection({
  cameraScene,
  cameraFileName,
}: Pick<DeviceSettings, 'cameraScene' | 'cameraFileName'>): ReactElement {
  const fileInputRef = useRef<HTMLInputElement>(null);

  return (
    <section>
      <h2>The camera sees</h2>
      <div className="panel-row">
        {SAMPLE_SIGNS.map(({name, label}) => (
          <button
            key={name}
            type="button"
            className="panel-scene"
            title={label}
            aria-pressed={cameraScene === name}
            onClick={() => updateSettings({cameraScene: name})}>
            <img src={SAMPLE_SIGN_URLS[name]} alt={label} />
          </button>
        ))}
        <button
          type="button"
          className="panel-scene"
          aria-pressed={cameraScene === 'file'}
          onClick={() => fileInputRef.current?.click()}>
          {cameraScene === 'file' ? cameraFileName : 'A file…'}
        </button>
        <button
          type="button"
          className="panel-scene"
          aria-pressed={cameraScene === 'unavailable'}
          onClick={() => updateSettings({cameraScene: 'unavailable'})}>
          No camera
        </button>
      </div>
      <input
        ref={fileInputRef}
        hidden
        type="file"
        accept="image/*"
        onChange={({target}) => {
          const file = target.files?.[0];
          if (file) {
            void setCameraFile(file);
          }
          // Lets the same file be chosen again.
          target.value = '';
        }}
      />
    </section>
  );
}
