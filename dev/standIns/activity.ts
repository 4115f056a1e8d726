/** Tells the preview page, and browser tests, what the app has just asked of the phone. */

export interface Activity {
  kind: 'speech' | 'chime' | 'haptic' | 'awake' | 'announcement' | 'link' | 'crash';
  detail: string;
}

export const ACTIVITY_EVENT = 'lissom-activity';

export function note(kind: Activity['kind'], detail: string): void {
  parent.dispatchEvent(
    new CustomEvent<Activity>(ACTIVITY_EVENT, { detail: { kind, detail } })
  );
}
