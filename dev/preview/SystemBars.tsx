import {useAtomValue} from 'jotai';
import type {CSSProperties, ReactElement} from 'react';

import {deviceStore, settingsAtom} from '../device/deviceStore';

// Desaturating, inverting and brightening the screen behind the glyphs makes
// them dark over a light screen and light over a dark one, as on a phone.
const BLEND_LAYERS: CSSProperties[] = [
  {mixBlendMode: 'saturation', color: '#fff'},
  {mixBlendMode: 'difference', color: '#fff'},
  {mixBlendMode: 'color-dodge', color: '#555'},
];

export default function SystemBars(): ReactElement {
  const {isOnline} = useAtomValue(settingsAtom, {store: deviceStore});

  return (
    <>
      {BLEND_LAYERS.map(style => (
        <div
          key={style.mixBlendMode}
          aria-hidden
          className="preview-system-bars"
          style={style}>
          <div className="preview-clock" />
          <div className="preview-indicators" data-online={isOnline} />
          <div className="preview-home-indicator" />
        </div>
      ))}
    </>
  );
}
