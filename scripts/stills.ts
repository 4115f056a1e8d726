/** `npm run stills [ids or groups]`: renews stale stills, and the lists that name them. */
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';

import { BUDGET } from './figure/budget';
import { type Drawing, drawingsFor } from './figure/drawings';
import {
  fingerprintOf,
  fingerprintsPath,
  poseBytes,
  savedFingerprints,
  stillOf,
  stillPath,
} from './figure/still';

/** The best that fits. Quality gives way first, and then size. */
async function encode(svg: string, room: number): Promise<Buffer> {
  for (const density of [72, 64, 56, 48]) {
    for (const quality of [88, 80, 72, 62]) {
      const webp = await sharp(Buffer.from(svg), { density })
        .webp({ quality, alphaQuality: 60, effort: 5, smartSubsample: true })
        .toBuffer();
      if (webp.length <= room) {
        return webp;
      }
    }
  }
  throw new Error(`The still does not fit in ${room} bytes`);
}

async function writeFormatted(filepath: string, text: string): Promise<void> {
  await writeFile(
    filepath,
    await format(text, { ...(await resolveConfig(filepath)), filepath })
  );
}

function listSource(group: string, drawings: Drawing[]): string {
  const entries = drawings.map((drawing) => {
    const { cutEdge } = stillOf(drawing.scene);
    const cut = cutEdge ? `, cutEdge: '${cutEdge}'` : '';
    return `'${drawing.movement.id}': { source: require('../../../${stillPath(drawing)}')${cut} },`;
  });
  return `/** Written by \`npm run stills\`. */
    import type { StillImage } from '../../types/figure';

    export const ${group}: Record<string, StillImage> = {\n${entries.join('\n')}};`;
}

async function renewGroup(group: string): Promise<void> {
  const drawings = await drawingsFor([group]);
  const saved = savedFingerprints(group);
  const fingerprints: Record<string, string> = {};
  await mkdir(dirname(fingerprintsPath(group)), { recursive: true });
  for (const drawing of drawings) {
    const { movement, scene } = drawing;
    const { svg } = stillOf(scene);
    fingerprints[movement.id] = fingerprintOf(svg);
    if (
      fingerprints[movement.id] !== saved[movement.id] ||
      !existsSync(stillPath(drawing))
    ) {
      console.log(stillPath(drawing));
      await writeFile(
        stillPath(drawing),
        await encode(svg, BUDGET.dataBytes - poseBytes(scene))
      );
    }
  }
  await writeFormatted(fingerprintsPath(group), JSON.stringify(fingerprints, null, 2));
  await writeFormatted(`src/catalog/stills/${group}.ts`, listSource(group, drawings));
}

async function main(): Promise<void> {
  const drawings = await drawingsFor(process.argv.slice(2));
  for (const group of new Set(drawings.map((drawing) => drawing.group))) {
    await renewGroup(group);
  }
}

void main();
