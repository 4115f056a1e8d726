/** The codes that the stand-in API would have mailed, newest first. */
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { OUTBOX_PATH, type Letter } from './switches';

const listStyle = {
  maxHeight: '8em',
  overflow: 'auto',
  overflowWrap: 'anywhere',
} as const;

export function Outbox(): ReactElement {
  const [letters, setLetters] = useState<Letter[]>([]);

  const refresh = useCallback(async () => {
    const reply = await fetch(`/api${OUTBOX_PATH}`);
    setLetters(await reply.json());
  }, []);

  // Polling would fill the page with requests that are not the app's.
  useEffect(() => {
    const requests = new PerformanceObserver((finished) => {
      if (finished.getEntries().some(({ name }) => name.endsWith('/auth/request-code'))) {
        void refresh();
      }
    });
    requests.observe({ type: 'resource' });
    return () => requests.disconnect();
  }, [refresh]);

  return (
    <>
      {letters.length === 0 ? (
        <p>Sign in with any address. Its code appears here.</p>
      ) : (
        <ul aria-label="Outbox" tabIndex={0} style={listStyle}>
          {letters.map(({ to, code }) => (
            <li key={to}>
              <strong>{code}</strong> to {to}
            </li>
          ))}
        </ul>
      )}
      <button type="button" onClick={refresh}>
        Refresh outbox
      </button>
    </>
  );
}
