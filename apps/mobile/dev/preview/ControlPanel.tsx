import { DAY_MS, HOUR_MS } from '@fudemichi/study';
import { useEffect, useState, type ReactNode } from 'react';
import { STORE_OUTCOMES, type StoreOutcome } from '../standIns/fakePurchases';
import { changeControls, onControlsChange, readControls, type Controls } from './controls';

const CLOCK_STEPS = { '+1 hour': HOUR_MS, '+1 day': DAY_MS, '+1 week': 7 * DAY_MS };

const SWITCHES = [
  ['largeText', 'Text at 200%'],
  ['offline', 'Offline'],
  ['notificationsDenied', 'Notifications denied'],
  ['ownsUnlock', 'The store account owns the unlock'],
] as const;

export function ControlPanel(): ReactNode {
  const [controls, setControls] = useState(readControls);
  useEffect(() => onControlsChange(() => setControls(readControls())), []);

  const change = (changed: Partial<Controls>): void => {
    changeControls(changed);
    setControls(readControls());
  };

  return (
    <>
      <fieldset>
        <legend>Clock</legend>
        {Object.entries(CLOCK_STEPS).map(([label, step]) => (
          <button
            key={label}
            onClick={() => change({ clockAheadMs: controls.clockAheadMs + step })}
          >
            {label}
          </button>
        ))}
        <output>{new Date(Date.now() + controls.clockAheadMs).toLocaleString()}</output>
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        {SWITCHES.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={controls[name]}
              onChange={({ target }) => change({ [name]: target.checked })}
            />
            {label}
          </label>
        ))}
        <label>
          Next purchase:{' '}
          <select
            value={controls.storeOutcome}
            onChange={({ target }) => change({ storeOutcome: target.value as StoreOutcome })}
          >
            {STORE_OUTCOMES.map(outcome => (
              <option key={outcome}>{outcome}</option>
            ))}
          </select>
        </label>
      </fieldset>
    </>
  );
}
