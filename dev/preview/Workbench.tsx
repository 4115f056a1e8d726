/** The preview on a wide window: the app in a phone frame, with the switches beside it. */
import { type ReactElement, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { ApiSwitches } from '../api/ApiSwitches';
import { addSampleHistory } from '../sampleHistory';
import { ActivityLog } from './ActivityLog';
import { Switch } from './Switch';
import { BACK_EVENT } from '../standIns/backButton';
import { STORE_BEHAVIOURS } from '../standIns/billing';
import { createBrowserClock } from '../standIns/clock';
import { storage } from '../standIns/storage';

const SIZES = ['390 x 844', '320 x 568', '844 x 390', '768 x 1024'];
const ANSWERS = ['askable', 'granted', 'blocked', 'unavailable'] as const;

function Workbench(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [size, setSize] = useState(SIZES[0]);
  const [width, height] = size.split(' x ');
  const restart = (): void => frame.current?.contentWindow?.location.reload();

  return (
    <main className="workbench">
      <iframe
        ref={frame}
        title="Lissom"
        src={location.href}
        width={width}
        height={height}
      />
      <aside aria-label="Switches">
        <h1>Lissom preview</h1>
        <fieldset>
          <legend>Phone</legend>
          <label>
            Screen
            <select value={size} onChange={({ target }) => setSize(target.value)}>
              {SIZES.map((option) => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
          <Switch name="textScale" label="Text size" options={[1, 1.3, 1.6]} />
          <Switch name="background" label="In the background" />
          <Switch name="offline" label="Offline" />
          <Switch name="screenReader" label="Screen reader" />
          <Switch name="speechEngine" label="Speech engine" />
          <Switch
            name="storage"
            label="Storage"
            options={['works', 'reads fail', 'writes fail']}
          />
          <Switch
            name="daysAhead"
            label="Days ahead"
            options={[0, 1, 2, 3, 7, 8, 30]}
            onChange={restart}
          />
          <Switch
            name="clockSpeed"
            label="Player speed"
            options={[1, 5, 20]}
            onChange={restart}
          />
          <button
            onClick={() =>
              frame.current?.contentWindow?.dispatchEvent(new Event(BACK_EVENT))
            }
          >
            Press back in the Player
          </button>
          <button
            onClick={() =>
              addSampleHistory({ storage, clock: createBrowserClock() }, 40).then(restart)
            }
          >
            Add sample history
          </button>
          <button onClick={restart}>Kill and reopen the app</button>
        </fieldset>
        <fieldset>
          <legend>Permissions</legend>
          <Switch name="camera" label="Camera" options={ANSWERS} />
          <Switch name="notifications" label="Notifications" options={ANSWERS} />
          <Switch name="exactAlarms" label="Exact alarms" />
          <Switch name="schedulingWorks" label="Scheduling works" />
        </fieldset>
        <fieldset>
          <legend>Store</legend>
          <Switch name="store" label="Result" options={STORE_BEHAVIOURS} />
          <Switch
            name="subscription"
            label="Her store account has"
            options={['none', 'weekly', 'yearly']}
          />
        </fieldset>
        <ApiSwitches />
        <ActivityLog />
      </aside>
    </main>
  );
}

export const showWorkbench = (root: HTMLElement): void =>
  createRoot(root).render(<Workbench />);
