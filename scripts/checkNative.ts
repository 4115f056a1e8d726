/** `npm run check:native`: all that can be learnt of a phone build with no Apple or Android SDK. */
import { mkdirSync, rmSync } from 'node:fs';

import { checkBundle } from './native/bundle';
import { checkCodegen } from './native/codegen';
import { checkJourneys } from './native/journeys';
import { checkLinking } from './native/linking';
import { reportSpeed } from './native/speed';
import { checkSyntax } from './native/syntax';
import { OUTPUT, PLATFORMS } from './native/tools';

const { HERMES_PATH, COMPARE_BUNDLE } = process.env;

async function checkNative(): Promise<void> {
  rmSync(OUTPUT, { recursive: true, force: true });
  mkdirSync(OUTPUT, { recursive: true });

  checkSyntax();
  PLATFORMS.forEach(checkLinking);
  checkCodegen();
  PLATFORMS.forEach(checkBundle);
  for (const platform of PLATFORMS) {
    await checkJourneys(platform, HERMES_PATH);
  }
  if (HERMES_PATH) {
    await reportSpeed(HERMES_PATH, COMPARE_BUNDLE);
  }
}

void checkNative();
