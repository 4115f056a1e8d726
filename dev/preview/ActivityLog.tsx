/** The last few things that the app asked of the phone: speech, chimes, haptics and links. */
import { type ReactElement, useEffect, useState } from 'react';

import { type Activity, ACTIVITY_EVENT } from '../standIns/activity';

const SHOWN = 8;

export function ActivityLog(): ReactElement {
  const [log, setLog] = useState<Activity[]>([]);
  useEffect(() => {
    const add = (event: Event): void =>
      setLog((earlier) =>
        [(event as CustomEvent<Activity>).detail, ...earlier].slice(0, SHOWN)
      );
    addEventListener(ACTIVITY_EVENT, add);
    return () => removeEventListener(ACTIVITY_EVENT, add);
  }, []);
  return (
    <fieldset>
      <legend>What the phone did</legend>
      {log.length === 0 && 'Start a routine to see its cues here.'}
      <ol>
        {log.map(({ kind, detail }, index) => (
          <li key={index}>{`${kind}: ${detail}`}</li>
        ))}
      </ol>
    </fieldset>
  );
}
