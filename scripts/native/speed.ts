/** Prints how long launch, each tap and a frame keep Hermes busy. */
import {
  type FakePhone,
  INSTALLED_AT,
  installOnFakePhone,
  type RepeatInHermes,
} from './fakePhone';
import { bundleOf } from './tools';
import type { Journey } from '../../dev/fakeNative/journeys';
import type { Outcome } from '../../dev/fakeNative/launch';
import { addSampleHistory } from '../../dev/sampleHistory';
import type { KeyValueStorage } from '../../src/types/device';
import { report } from '../bench/support/report';
import { utcClockAt } from '../pageStorage';

type Times = Outcome['times'];

const RUNS = 5;
/** The VM's clock reads anything shorter as 0. */
const CLOCK_STEP_MS = 1;
const MOST_RATIO = 1.5;
const TEN_YEARS_OF_SESSIONS = 3_653;

async function addTenYears({ disk }: FakePhone): Promise<void> {
  function database(name: string): KeyValueStorage {
    const rows = (disk.databases[name] ??= {});
    return {
      getAllKeys: async () => Object.keys(rows),
      getMany: async (keys) =>
        Object.fromEntries(keys.map((key) => [key, rows[key] ?? null])),
      setMany: async (entries) => void Object.assign(rows, entries),
      removeMany: async (keys) => keys.forEach((key) => delete rows[key]),
    };
  }
  const storage = { backedUp: database('lissom-records'), phoneOnly: database('lissom') };
  await addSampleHistory(
    { storage, clock: utcClockAt(INSTALLED_AT) },
    TEN_YEARS_OF_SESSIONS
  );
}

/** A launch on the day after she skipped onboarding. */
async function secondLaunch(
  bundle: string,
  journey: Journey,
  meanwhile?: (phone: FakePhone) => Promise<void>
): Promise<RepeatInHermes> {
  const phone = await installOnFakePhone(bundle, 'ios');
  await phone.open('skipOnboarding');
  await meanwhile?.(phone);
  return phone.open(journey);
}

/** The launches take turns. Other work on the machine only ever adds time, so the fastest run counts. */
function fastestTimes(hermes: string, launches: RepeatInHermes[]): Times[] {
  const fastest = launches.map((): Times => ({}));
  for (let run = 0; run < RUNS; run++) {
    launches.forEach((launchIn, at) => {
      for (const [name, time] of Object.entries(launchIn(hermes).times)) {
        fastest[at][name] = Math.min(time, fastest[at][name] ?? Infinity);
      }
    });
  }
  return fastest;
}

/** `earlierBundle` is another version's iOS bundle, to be timed side by side with ours. */
export async function reportSpeed(hermes: string, earlierBundle?: string): Promise<void> {
  const [everyday, tenYears, earlier] = fastestTimes(hermes, [
    await secondLaunch(bundleOf('ios'), 'everydayTaps'),
    await secondLaunch(bundleOf('ios'), 'tapsThatReadHistory', addTenYears),
    ...(earlierBundle ? [await secondLaunch(earlierBundle, 'everydayTaps')] : []),
  ]);

  console.log(`JavaScript time in Hermes, the fastest of ${RUNS} runs`);
  for (const [name, time] of Object.entries(everyday)) {
    report(name, time, 'ms');
    if (earlier) {
      const label = `  against ${Number(earlier[name].toPrecision(3))} ms`;
      report(label, time / (earlier[name] || CLOCK_STEP_MS), 'x', { atMost: MOST_RATIO });
    }
  }
  console.log('With ten years of daily sessions');
  Object.entries(tenYears).forEach(([name, time]) => report(name, time, 'ms'));
}
