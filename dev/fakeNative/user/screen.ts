/** Reads the screen as a screen reader does: by role, label and text. */
import { rootViews, type View } from '../runtime/fabric';

export type Name = string | RegExp;

const isHidden = ({ props }: View): boolean =>
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  props.display === 'none';

/** A stack shows only its top screen. */
const shownChildren = ({ type, children }: View): View[] =>
  type === 'RNSScreenStack' ? children.slice(-1) : children;

const withDescendants = (view: View): View[] =>
  isHidden(view) ? [] : [view, ...shownChildren(view).flatMap(withDescendants)];

/** A dialog or a sheet covers everything else. */
function shownViews(): View[] {
  const views = rootViews().flatMap(withDescendants);
  const modal = views.filter(({ type }) => type.endsWith('ModalHostView')).pop();
  return modal ? withDescendants(modal) : views;
}

const textOf = (view: View): string =>
  view.type === 'RCTRawText'
    ? String(view.props.text)
    : view.children
        .filter((child) => !isHidden(child))
        .map(textOf)
        .join('');

const roleOf = ({ props, type }: View): unknown =>
  props.role ?? props.accessibilityRole ?? (type.includes('TextInput') && 'textbox');

export const nameOf = (view: View): string =>
  String(view.props.accessibilityLabel ?? textOf(view));

const matches = (text: string, name: Name): boolean =>
  typeof name === 'string' ? text === name : name.test(text);

export const shownTexts = (): string[] =>
  shownViews()
    .filter(({ type }) => type === 'RCTText')
    .map(textOf);

function notFound(what: string): Error {
  const controls = shownViews()
    .filter(roleOf)
    .map((view) => `${roleOf(view)} “${nameOf(view)}”`);
  return new Error(
    `The screen has no ${what}.\nControls: ${controls.join(', ')}\nText: ${shownTexts().join(' | ')}`
  );
}

export const findAll = (role: string, name: Name): View[] =>
  shownViews().filter((view) => roleOf(view) === role && matches(nameOf(view), name));

export function find(role: string, name: Name): View {
  const [view] = findAll(role, name);
  if (!view) {
    throw notFound(`${role} “${name}”`);
  }
  return view;
}

export function findText(text: Name): string {
  const found = shownTexts().find((each) => matches(each, text));
  if (!found) {
    throw notFound(`text “${text}”`);
  }
  return found;
}
