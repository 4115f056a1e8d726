/** The ways in which a native module's methods reply. */
import { later } from '../runtime/clock';

/** Methods that return nothing. One that is not listed is missing, and so fails the run. */
export const ignoring = (...methods: string[]): Record<string, () => void> =>
  Object.fromEntries(methods.map((method) => [method, () => {}]));

export const EMITTER = ignoring('addListener', 'removeListeners');

export const constants = <Values extends object>(
  values: Values
): Values & { getConstants(): Values } => ({ ...values, getConstants: () => values });

/** A native promise settles in a task of its own, not in the one that asked. */
export const promised =
  <Args extends unknown[], Value>(answer: (...args: Args) => Value) =>
  (...args: Args): Promise<Value> =>
    new Promise((resolve) => later(() => resolve(answer(...args))));

export const resolving = (value?: unknown): (() => Promise<unknown>) =>
  promised(() => value);

/** An event of a module's spec that never happens here. */
export const neverEmitted = (): object => ignoring('remove');
