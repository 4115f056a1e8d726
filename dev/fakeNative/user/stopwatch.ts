/** Real time. The virtual clock never waits, so all of it is spent running JavaScript. */
import { realNow } from '../runtime/host';

export const times: Record<string, number> = {};

export async function timed(work: () => Promise<void>): Promise<number> {
  const start = realNow();
  await work();
  return realNow() - start;
}
