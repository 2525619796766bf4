import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {match} from 'ts-pattern';

import type {DeviceEvent} from '../device/deviceSettings';
import {deviceStore, eventsAtom} from '../device/deviceStore';

const VISIBLE_EVENT_COUNT = 4;

function describeEvent(event: DeviceEvent): string {
  return match(event)
    .with({type: 'openUrl'}, ({url}) => `Opened ${url}`)
    .with({type: 'shareUrl'}, ({url}) => `Shared ${url}`)
    .with({type: 'openSettings'}, () => 'Opened the system settings')
    .with(
      {type: 'notification'},
      ({notification}) => `Notification: ${notification.title}`,
    )
    .with({type: 'crashReport'}, ({message}) => `Crash report: ${message}`)
    .exhaustive();
}

export default function EventsSection(): ReactElement {
  const events = useAtomValue(eventsAtom, {store: deviceStore});
  const latestEvents = events.slice(-VISIBLE_EVENT_COUNT).reverse();

  return (
    <section>
      <h2>Handed to the system</h2>
      {latestEvents.length === 0 && (
        <p>Calls, messages, shared links and notifications appear here.</p>
      )}
      <ol aria-live="polite">
        {latestEvents.map((event, index) => (
          <li key={index}>{describeEvent(event)}</li>
        ))}
      </ol>
    </section>
  );
}
