/** Fabric's UI manager. It keeps the tree of native views that React commits. */
import { later } from './clock';
import { sizeOf } from './layout';
import { ignoring } from '../modules/replies';

type Props = Record<string, unknown>;

export interface View {
  tag: number;
  type: string;
  props: Props;
  children: View[];
  /** React's own record of the view. It is behind a function, or Worklets would try to copy it. */
  handle(): unknown;
}

const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };

let roots: View[] = [];
let dispatch: (handle: unknown, type: string, event: object) => void;
let priority = PRIORITY.default;

export const rootViews = (): View[] => roots;

export function sendEvent(view: View, type: string, event: object): void {
  later(() => {
    priority = type === 'topLayout' ? PRIORITY.default : PRIORITY.discrete;
    dispatch(view.handle(), type, { target: view.tag, ...event });
    priority = PRIORITY.default;
  });
}

function createNode(
  tag: number,
  type: string,
  _rootTag: number,
  props: Props | null,
  handle: unknown
): View {
  const view = { tag, type, props: props ?? {}, children: [], handle: () => handle };
  if (props?.onLayout) {
    sendEvent(view, 'topLayout', { layout: { x: 0, y: 0, ...sizeOf(props) } });
  }
  return view;
}

const clone = (view: View, children: View[], changes?: Props): View => ({
  ...view,
  children,
  props: changes ? { ...view.props, ...changes } : view.props,
});

type Measured = (...numbers: number[]) => void;

function measure(view: View, done: Measured): void {
  const { width, height } = sizeOf(view.props);
  done(0, 0, width, height, 0, 0);
}

/** What a view's ref can do. */
export const NativeDOMCxx: object = {
  ...ignoring('setNativeProps'),
  linkRootNode: () => ({}),
  measure,
  measureInWindow: measure,
  measureLayout: (view: View, _parent: View, _failed: unknown, done: Measured) =>
    measure(view, done),
};

export const nativeFabricUIManager: object = {
  ...ignoring('dispatchCommand', 'sendAccessibilityEvent', 'setIsJSResponder'),
  createNode,
  cloneNodeWithNewChildren: (view: View) => clone(view, []),
  cloneNodeWithNewProps: (view: View, changes: Props) =>
    clone(view, view.children, changes),
  cloneNodeWithNewChildrenAndProps: (view: View, changes: Props) =>
    clone(view, [], changes),
  appendChild: (parent: View, child: View) => parent.children.push(child),
  createChildSet: (): View[] => [],
  appendChildToSet: (set: View[], child: View) => set.push(child),
  completeRoot(_rootTag: number, set: View[]) {
    roots = set;
  },
  registerEventHandler(handler: typeof dispatch) {
    dispatch = handler;
  },
  unstable_DefaultEventPriority: PRIORITY.default,
  unstable_DiscreteEventPriority: PRIORITY.discrete,
  unstable_ContinuousEventPriority: PRIORITY.continuous,
  unstable_IdleEventPriority: PRIORITY.idle,
  unstable_getCurrentEventPriority: () => priority,
};
