/** A movement's still: its picture, its file, and the fingerprint that shows it is fresh. */
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';

import type { Drawing } from './drawings';
import { pictureSvg } from './svg';
import {
  animationFor,
  isMirrored,
  keyMoment,
  skeletonAt,
} from '../../src/figure/animation';
import { stillFraming } from '../../src/figure/stage/crop';
import type { CutEdge, Scene } from '../../src/types/figure';

/** Two and a half pixels to the point on the largest card. */
const LARGEST = { width: 800, height: 500 };

const FLIPPED: Record<CutEdge, CutEdge> = {
  top: 'top',
  bottom: 'bottom',
  left: 'right',
  right: 'left',
  'top left': 'top right',
  'top right': 'top left',
};

export const stillPath = ({ movement }: Drawing): string =>
  `assets/${movement.illustration}`;
export const fingerprintsPath = (group: string): string =>
  `assets/stills/fingerprints/${group}.json`;

/** The key pose, framed by itself. */
export function stillOf(scene: Scene): { svg: string; cutEdge?: CutEdge } {
  const animation = animationFor(scene);
  const { track, camera, arrowExtents, scenery } = animation;
  const moment = keyMoment(scene);
  const { box, cutEdge } = stillFraming(
    scene.camera.crop ?? 'whole',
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

export function fingerprintOf(svg: string): string {
  return createHash('sha256').update(svg).digest('hex').slice(0, 16);
}

export function savedFingerprints(group: string): Record<string, string> {
  const path = fingerprintsPath(group);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {};
}

export const poseBytes = (scene: Scene): number => JSON.stringify(scene).length;

export function dataBytes(drawing: Drawing): number {
  return statSync(stillPath(drawing)).size + poseBytes(drawing.scene);
}
