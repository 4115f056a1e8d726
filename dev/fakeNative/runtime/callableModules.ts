/** The JavaScript modules that React Native lets the native side call. */
import { later } from './clock';

type CallableModule = Record<string, (...args: unknown[]) => void>;

const factories: Record<string, () => CallableModule> = {};

export function registerCallableModule(
  name: string,
  factory: () => CallableModule
): void {
  factories[name] = factory;
}

export function callJavaScript(name: string, method: string, ...args: unknown[]): void {
  later(() => factories[name]()[method](...args));
}

export const emit = (event: string, payload: unknown): void =>
  callJavaScript('RCTDeviceEventEmitter', 'emit', event, payload);
