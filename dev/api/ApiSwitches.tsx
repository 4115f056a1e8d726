/** The stand-in API's switches and outbox, shown beside the phone frame. */
import { useState, type ReactElement } from 'react';

import { Outbox } from './Outbox';
import { cookieName, readSwitches, type Switches } from './switches';

const DELAYS = [
  { ms: 0, label: 'None' },
  { ms: 3000, label: '3 s' },
  { ms: 12_000, label: '12 s (times out)' },
];

const FAULTS = [
  { name: 'failing', label: 'Server fails' },
  { name: 'unauthorised', label: 'Server answers 401' },
] as const;

export function ApiSwitches(): ReactElement {
  const [switches, setSwitches] = useState(() => readSwitches(document.cookie));

  function set<Name extends keyof Switches>(name: Name, value: Switches[Name]): void {
    document.cookie = `${cookieName(name)}=${value}; path=/; samesite=strict`;
    setSwitches(readSwitches(document.cookie));
  }

  return (
    <fieldset>
      <legend>Server</legend>
      <label>
        Server delay
        <select
          value={switches.delayMs}
          onChange={({ target }) => set('delayMs', Number(target.value))}
        >
          {DELAYS.map(({ ms, label }) => (
            <option key={ms} value={ms}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {FAULTS.map(({ name, label }) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={switches[name]}
            onChange={({ target }) => set(name, target.checked)}
          />
        </label>
      ))}
      <Outbox />
    </fieldset>
  );
}
