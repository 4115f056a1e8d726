/** A phone with a release bundle installed: its disk, its date, and a server of its own. */
import { launchInHermes } from './inHermes';
import { launchInNode } from './inNode';
import { startServer } from './server';
import { withSourceNames } from './stacks';
import type { Platform } from './tools';
import type { Journey } from '../../dev/fakeNative/journeys';
import type { Disk, Exchange, Outcome } from '../../dev/fakeNative/launch';

/** A Thursday morning. Each launch is a day after the last. */
export const INSTALLED_AT = Date.parse('2026-01-08T09:00:00Z');
const DAY = 86_400_000;

/** Runs the same launch again in a Hermes VM, and throws on any fault. */
export type RepeatInHermes = (vm: string) => Outcome;

export interface FakePhone {
  disk: Disk;
  /** Takes a journey in Node, and throws on any fault. */
  open(journey: Journey): Promise<RepeatInHermes>;
}

function faultless(outcome: Outcome, where: string): Outcome {
  if (outcome.faults.length > 0) {
    throw new Error(`${where}:\n${withSourceNames(outcome.faults.join('\n\n'))}`);
  }
  return outcome;
}

export async function installOnFakePhone(
  bundle: string,
  platform: Platform
): Promise<FakePhone> {
  const askServer = await startServer();
  let launches = 0;

  const phone: FakePhone = {
    disk: {
      databases: {},
      files: [],
      keychain: {},
      notifications: {},
      subscriptions: [],
    },
    async open(journey) {
      const exchanges: Exchange[] = [];
      const startsAt = INSTALLED_AT + DAY * launches++;
      const launch = { platform, journey, startsAt, disk: phone.disk, exchanges };
      const outcome = await launchInNode(bundle, launch, async (request) => {
        const reply = await askServer(request);
        exchanges.push({ request, reply });
        return reply;
      });
      const where = `${bundle}, ${journey}`;
      phone.disk = faultless(outcome, `${where}, in Node`).disk;
      return (vm) => faultless(launchInHermes(vm, bundle, launch), `${where}, in Hermes`);
    },
  };
  return phone;
}
