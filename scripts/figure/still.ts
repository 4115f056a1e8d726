/** A movement's stills: their pictures, their files, and fingerprints that show they are fresh. */
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';

import { type Drawing, variantsOf } from './drawings';
import { pictureSvg } from './svg';
import { movements } from '../../src/catalog/movements';
import { stillName } from '../../src/catalog/stills/name';
import {
  type Animation,
  animationFor,
  isMirrored,
  keyMoment,
  skeletonAt,
} from '../../src/figure/animation';
import { stillFraming } from '../../src/figure/stage/crop';
import { USUAL_GUIDES } from '../../src/services/movement/guides';
import type { CutEdge } from '../../src/types/figure';

/** Three pixels to the point up to 150 points high. A larger picture is drawn by Figure. */
const LARGEST = { width: 600, height: 450 };

const FLIPPED: Record<CutEdge, CutEdge> = {
  top: 'top',
  bottom: 'bottom',
  left: 'right',
  right: 'left',
  'top left': 'top right',
  'top right': 'top left',
};

export interface Still {
  name: string;
  svg: string;
  cutEdge?: CutEdge;
}

export const stillPath = (name: string): string => `assets/stills/${name}.webp`;
export const stillBytes = (name: string): number => statSync(stillPath(name)).size;
export const fingerprintsPath = (group: string): string =>
  `assets/stills/fingerprints/${group}.json`;

/** The key pose, framed by itself. */
function framedKeyPose(animation: Animation): Omit<Still, 'name'> {
  const { form, track, camera, arrowExtents, scenery } = animation;
  const moment = keyMoment(form);
  const { box, cutEdge } = stillFraming(
    form.camera.crop ?? 'whole',
    camera,
    skeletonAt(track, moment),
    arrowExtents[moment.step],
    scenery.extent
  );
  const width = box.right - box.left;
  const height = box.bottom - box.top;
  const zoom = Math.min(LARGEST.width / width, LARGEST.height / height);
  const svg = pictureSvg(
    { ...animation, box },
    moment,
    Math.round(width * zoom),
    Math.round(height * zoom)
  );
  const isFlipped = cutEdge && isMirrored(animation, 'left');
  return { svg, cutEdge: isFlipped ? FLIPPED[cutEdge] : cutEdge };
}

/** One for each variant. The guides take the movements in turn, so that a list shows them all. */
export function stillsOf(drawing: Drawing): Still[] {
  const { movement, scene } = drawing;
  const guide = USUAL_GUIDES[movements.indexOf(movement) % USUAL_GUIDES.length];
  return variantsOf(drawing).map((variant) => ({
    name: stillName(movement.id, variant),
    ...framedKeyPose(animationFor(scene, { ...variant, guide })),
  }));
}

export const fingerprintsOf = (stills: Still[]): Record<string, string> =>
  Object.fromEntries(
    stills.map(({ name, svg }) => [
      name,
      createHash('sha256').update(svg).digest('hex').slice(0, 16),
    ])
  );

export function savedFingerprints(group: string): Record<string, string> {
  const path = fingerprintsPath(group);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {};
}
