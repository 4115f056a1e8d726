/** One switch of the stand-ins: a checkbox, or a menu when it has options. */
import { type ReactElement, useState, useSyncExternalStore } from 'react';

import { flip, type Switches, switches, watch } from '../standIns/switches';

interface Props<Name extends keyof Switches> {
  name: Name;
  label: string;
  options?: readonly Switches[Name][];
  onChange?: () => void;
}

export function Switch<Name extends keyof Switches>({
  name,
  label,
  options,
  onChange,
}: Props<Name>): ReactElement {
  const [signal] = useState(() => watch(() => switches()[name]));
  const value = useSyncExternalStore(signal.subscribe, signal.get);
  const change = (next: unknown): void => {
    flip({ [name]: next });
    onChange?.();
  };
  return (
    <label>
      {label}
      {options ? (
        <select
          value={String(value)}
          onChange={({ target }) => change(options[target.selectedIndex])}
        >
          {options.map((option) => (
            <option key={String(option)}>{String(option)}</option>
          ))}
        </select>
      ) : (
        <input
          type="checkbox"
          checked={value === true}
          onChange={({ target }) => change(target.checked)}
        />
      )}
    </label>
  );
}
