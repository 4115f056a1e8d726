/** `npm run stills [ids or groups]`: renews stale stills, and the lists that name them. */
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';

import { drawingsFor } from './figure/drawings';
import {
  fingerprintsOf,
  fingerprintsPath,
  savedFingerprints,
  type Still,
  stillPath,
  stillsOf,
} from './figure/still';

const QUALITY = { quality: 86, alphaQuality: 80, effort: 5, smartSubsample: true };

async function writeFormatted(filepath: string, text: string): Promise<void> {
  await writeFile(
    filepath,
    await format(text, { ...(await resolveConfig(filepath)), filepath })
  );
}

function listSource(group: string, stills: Still[]): string {
  const entries = stills.map(({ name, cutEdge }) => {
    const cut = cutEdge ? `, cutEdge: '${cutEdge}'` : '';
    return `'${name}': { source: require('../../../${stillPath(name)}')${cut} },`;
  });
  return `/** Written by \`npm run stills\`. */
    import type { StillImage } from '../../types/figure';

    export const ${group}: Record<string, StillImage> = {\n${entries.join('\n')}};`;
}

async function renewGroup(group: string): Promise<void> {
  const stills = drawingsFor([group]).flatMap(stillsOf);
  const saved = savedFingerprints(group);
  const fresh = fingerprintsOf(stills);
  for (const { name, svg } of stills) {
    if (fresh[name] !== saved[name] || !existsSync(stillPath(name))) {
      console.log(stillPath(name));
      await sharp(Buffer.from(svg)).webp(QUALITY).toFile(stillPath(name));
    }
  }
  for (const gone of Object.keys(saved).filter((name) => !fresh[name])) {
    await rm(stillPath(gone), { force: true });
  }
  await writeFormatted(fingerprintsPath(group), JSON.stringify(fresh, null, 2));
  await writeFormatted(`src/catalog/stills/${group}.ts`, listSource(group, stills));
}

async function main(): Promise<void> {
  const drawings = drawingsFor(process.argv.slice(2));
  for (const group of new Set(drawings.map((drawing) => drawing.group))) {
    await renewGroup(group);
  }
}

void main();
