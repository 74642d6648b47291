import { useSyncExternalStore } from 'react';

import { SEED_PASSWORD, SEED_USERS } from '../seed/seedUsers';
import { setFaultRule } from '../services/faultRule';
import { startSimulatedWalk } from './device/simulatedLocation';
import { MailNotification } from './MailNotification';
import { getSwitches, setSwitches, subscribeToSwitches, type Switches } from './switches';

const SWITCH_LABELS: [keyof Switches, string][] = [
  ['online', 'Connected'],
  ['gps', 'GPS signal'],
  ['recorder', 'Recorder works'],
  ['camera', 'Camera allowed'],
  ['microphone', 'Microphone allowed'],
  ['location', 'Location allowed'],
];
const FAILING_SERVICES = [
  { name: 'rap', label: 'Vegetation provider fails' },
  { name: 'gbif', label: 'Species provider fails' },
  { name: 'model', label: 'AI model fails' },
];

/** Matches the media query in index.html. In a narrower window the open panel covers the app. */
const wideWindowQuery = window.matchMedia('(min-width: 760px)');

function subscribeToWindowWidth(listener: () => void) {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}

function setServiceFailing(name: string, isFailing: boolean) {
  const rule = isFailing ? { pathPrefix: `/${name}`, response: { status: 503 } } : null;
  void setFaultRule(window.previewSettings.addresses.servicesUrl, name, rule);
}

export function ControlPanel() {
  const switches = useSyncExternalStore(subscribeToSwitches, getSwitches);
  const isWindowWide = useSyncExternalStore(subscribeToWindowWidth, () => wideWindowQuery.matches);
  const { isLive } = window.previewSettings;

  return (
    <>
      <MailNotification />
      <details open={isWindowWide}>
        <summary>{isLive ? 'Preview · live data' : 'Preview · sample data'}</summary>
        <section>
          <h2>Sample logins</h2>
          {[SEED_USERS.maya, SEED_USERS.ruth, SEED_USERS.tom].map(({ email }) => (
            <button key={email} onClick={() => void window.previewApi.signIn(email, SEED_PASSWORD)}>
              {email}
            </button>
          ))}
          <h2>Simulated phone</h2>
          {SWITCH_LABELS.map(([name, label]) => (
            <label key={name}>
              <input
                type="checkbox"
                checked={switches[name]}
                onChange={event => setSwitches({ [name]: event.target.checked })}
              />{' '}
              {label}
            </label>
          ))}
          <button onClick={startSimulatedWalk}>Simulate a GPS track</button>
          <p>Click the viewfinder to point the sample camera at something else.</p>
          {!isLive && <h2>Simulated outages</h2>}
          {!isLive &&
            FAILING_SERVICES.map(({ name, label }) => (
              <label key={name}>
                <input
                  type="checkbox"
                  onChange={event => setServiceFailing(name, event.target.checked)}
                />{' '}
                {label}
              </label>
            ))}
        </section>
      </details>
    </>
  );
}
