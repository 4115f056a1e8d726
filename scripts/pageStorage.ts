/** Reaches the preview's storage from outside its page, for browser tests and benchmarks. */
import { expect, type Page } from '@playwright/test';

import { addSampleHistory } from '../dev/sampleHistory';
import { createClock } from '../src/services/time/clock';
import { loadData } from '../src/store/persistence/loadData';
import type { Clock, KeyValueStorage, Stores } from '../src/types/device';

type Method = 'get' | 'put' | 'delete' | 'getAllKeys';

/** Runs in the page, on a database of dev/standIns/storage.ts. */
const callInPage = ([database, method, args]: [
  string,
  Method,
  string[],
]): Promise<unknown> =>
  new Promise((resolve, reject) => {
    const opening = indexedDB.open(database);
    opening.onerror = reject;
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('values', 'readwrite');
      const values = transaction.objectStore('values');
      const request: IDBRequest = Reflect.apply(values[method], values, args);
      transaction.oncomplete = () => resolve(request.result ?? null);
      transaction.onerror = reject;
      opening.result.close();
    };
  });

function databaseOf(page: Page, name: string): KeyValueStorage {
  const call = <Result>(method: Method, ...args: string[]): Promise<Result> =>
    page.evaluate(callInPage, [name, method, args] as [
      string,
      Method,
      string[],
    ]) as Promise<Result>;
  return {
    getMany: async (keys) =>
      Object.fromEntries(
        await Promise.all(keys.map(async (key) => [key, await call('get', key)]))
      ),
    getAllKeys: () => call('getAllKeys'),
    async setMany(entries) {
      await Promise.all(
        Object.entries(entries).map(([key, value]) => call('put', value, key))
      );
    },
    async removeMany(keys) {
      await Promise.all(keys.map((key) => call('delete', key)));
    },
  };
}

export const storageOf = (page: Page): Stores => ({
  backedUp: databaseOf(page, 'lissom-records'),
  phoneOnly: databaseOf(page, 'lissom'),
});

export const utcClockAt = (now: number): Clock =>
  createClock({ now: () => now, monotonic: () => 0, utcOffsetAt: () => 0 });

/** Closes an app that has been through onboarding, gives it a past, and opens it again. */
export async function reopenWithHistory(page: Page, count: number): Promise<void> {
  const storage = storageOf(page);
  const app = page.url();
  const clock = utcClockAt(await page.evaluate(() => Date.now()));
  await expect
    .poll(async () => (await loadData(storage)).state.profile, { timeout: 30_000 })
    .not.toBeNull();
  await page.route(
    '**/closed',
    (route) =>
      route.fulfill({
        contentType: 'text/html',
        body: '<link rel="icon" href="data:,">',
      }),
    { times: 1 }
  );
  await page.goto(new URL('/closed', app).href);
  await addSampleHistory({ storage, clock }, count);
  await page.goto(app);
}
