import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {deviceStore, settingsAtom} from '../device/deviceStore';

const SIGNAL_PATH =
  'M0 9h3v4H0zM5 7h3v6H5zM10 4h3v9h-3zM15 1h3v12h-3z' +
  'M23 4.5a11.5 11.5 0 0 1 16 0l-1.5 1.6a9.3 9.3 0 0 0-13 0z' +
  'M25.7 7.4a7.6 7.6 0 0 1 10.6 0l-1.5 1.6a5.4 5.4 0 0 0-7.6 0z' +
  'M28.4 10.3a3.7 3.7 0 0 1 5.2 0L31 13z';
const AIRPLANE_PATH =
  'M39 7c0-.7-.8-1.2-1.8-1.2h-3.4L29.6 0H28l2.2 5.8h-3.5L25.2 4H24l1 3-1 3h1.2l1.5-1.8h3.5L28 14h1.6l4.2-5.8h3.4c1 0 1.8-.5 1.8-1.2z';

/** The status bar and home indicator; their glyphs clip an inverting filter. */
export default function SystemBars(): ReactElement {
  const {isOnline} = useAtomValue(settingsAtom, {store: deviceStore});

  return (
    <div aria-hidden>
      <svg width="0" height="0" style={{position: 'absolute'}}>
        <clipPath id="preview-clock">
          <text y="12.5" fontFamily="PretendardStd-SemiBold" fontSize="16">
            9:41
          </text>
        </clipPath>
        <clipPath id="preview-indicators">
          <path d={isOnline ? SIGNAL_PATH : AIRPLANE_PATH} />
          <rect x="45" y="1" width="23" height="12" rx="3.5" />
          <rect x="69" y="5" width="2" height="4" rx="1" />
        </clipPath>
      </svg>
      <div className="preview-system-glyph preview-clock" />
      <div className="preview-system-glyph preview-indicators" />
      <div className="preview-system-glyph preview-home-indicator" />
    </div>
  );
}
