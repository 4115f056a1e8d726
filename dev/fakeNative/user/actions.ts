/** What she does, as the events that a phone sends. Each resolves to the time until its whole result. */
import { find, type Name, shownTexts } from './screen';
import { timed } from './stopwatch';
import { uptime, wait } from '../runtime/clock';
import { sendEvent, type View } from '../runtime/fabric';

/** By now every render, layout and save that an action leads to has run. */
export const SETTLING_MS = 500;
const PRESS_MS = 100;
const FRAME_MS = 16;

/** Her result is whole with the last frame that changes a word. Any after that only animate. */
export async function settle(): Promise<number> {
  let spent = 0;
  let untilWhole = 0;
  let words = null;
  for (let waited = 0; waited < SETTLING_MS; waited += FRAME_MS) {
    spent += await timed(() => wait(FRAME_MS));
    const latest = shownTexts().join();
    if (latest !== words) {
      [words, untilWhole] = [latest, spent];
    }
  }
  return untilWhole;
}

function touch(view: View, type: 'topTouchStart' | 'topTouchEnd'): void {
  const finger = {
    identifier: 0,
    target: view.tag,
    timestamp: uptime(),
    pageX: 10,
    pageY: 10,
    locationX: 10,
    locationY: 10,
  };
  const touches = type === 'topTouchStart' ? [finger] : [];
  sendEvent(view, type, { ...finger, touches, changedTouches: [finger] });
}

export async function tap(role: string, name: Name): Promise<number> {
  const view = find(role, name);
  touch(view, 'topTouchStart');
  await wait(PRESS_MS);
  touch(view, 'topTouchEnd');
  return settle();
}

export function focus(role: string, name: Name): Promise<number> {
  sendEvent(find(role, name), 'topFocus', {});
  return settle();
}

export function enter(role: string, name: Name, text: string): Promise<number> {
  const field = find(role, name);
  const eventCount = Number(field.props.mostRecentEventCount) + 1;
  sendEvent(field, 'topChange', { text, eventCount });
  return settle();
}
