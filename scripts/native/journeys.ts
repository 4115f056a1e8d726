/** Takes a release bundle through the journeys of dev/fakeNative. */
import { installOnFakePhone } from './fakePhone';
import { bundleOf, type Platform } from './tools';
import type { Journey } from '../../dev/fakeNative/journeys';

const IN_ORDER: Journey[] = ['firstDay', 'nextDay', 'builderAndCheckin'];

export async function checkJourneys(platform: Platform, hermes?: string): Promise<void> {
  const phone = await installOnFakePhone(bundleOf(platform), platform);
  for (const journey of IN_ORDER) {
    const repeatInHermes = await phone.open(journey);
    if (hermes) {
      repeatInHermes(hermes);
    }
    console.log(
      `${platform}: ${journey} passes in Node${hermes ? ' and in Hermes' : ''}`
    );
  }
}
