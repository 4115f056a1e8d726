/** What the engine that runs the fake gives it. Read here, before the fake or the app replaces any. */
import type { Launch, Reply, Request } from '../launch';

interface Host {
  /** The bytes that follow the bytecode in each loaded file. */
  HermesInternal: { getEpilogues(): (Uint8Array | undefined)[] };
  print(line: string): void;
  setImmediate(task: () => void): void;
  /** Only in Node. */
  askServer?(request: Request): Promise<Reply>;
}

const PIECE = 8192;

const host = globalThis as unknown as Host;
const { setImmediate } = host;

/** The VM takes no arguments and reads no files, so the launch comes after the bytecode. */
function readLaunch(): Launch {
  const bytes = host.HermesInternal.getEpilogues().find(Boolean) ?? new Uint8Array();
  const pieces = Array.from({ length: Math.ceil(bytes.length / PIECE) }, (_, at) =>
    String.fromCharCode(...bytes.subarray(at * PIECE, (at + 1) * PIECE))
  );
  return JSON.parse(decodeURI(pieces.join('')));
}

export const { print, askServer } = host;
export const launch = readLaunch();
export const { disk } = launch;
export const isIos = launch.platform === 'ios';
export const realNow = Date.now;

export const microtasksDone = (): Promise<void> =>
  new Promise((resolve) => setImmediate(resolve));
