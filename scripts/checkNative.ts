/** `npm run check:native`: every step of a phone build that needs no Apple or Android SDK. */
import { mkdirSync, rmSync } from 'node:fs';

import { checkBundle } from './native/bundle';
import { checkCodegen } from './native/codegen';
import { checkLinking } from './native/linking';
import { OUTPUT, PLATFORMS } from './native/tools';

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

PLATFORMS.forEach(checkLinking);
checkCodegen();
PLATFORMS.forEach(checkBundle);
