/** The codes that the stand-in API would have mailed, newest first. */
import { useEffect, useState, type ReactElement } from 'react';

import { OUTBOX_PATH, type Letter } from './switches';

const listStyle = {
  maxHeight: '8em',
  overflow: 'auto',
  overflowWrap: 'anywhere',
} as const;

export function Outbox(): ReactElement {
  const [letters, setLetters] = useState<Letter[]>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`/api${OUTBOX_PATH}`)
        .then((reply) => reply.json())
        .then(setLetters, () => setLetters([]));
    }, 1000);
    return () => clearInterval(timer);
  }, []);

  return letters.length === 0 ? (
    <p>Sign in with any address. Its code appears here.</p>
  ) : (
    <ul aria-label="Outbox" tabIndex={0} style={listStyle}>
      {letters.map(({ to, code }) => (
        <li key={to}>
          <strong>{code}</strong> to {to}
        </li>
      ))}
    </ul>
  );
}
