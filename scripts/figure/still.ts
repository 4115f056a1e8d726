/** A movement's still: its picture, its file, and the fingerprint that shows it is fresh. */
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';

import { animationFor } from '../../src/services/figure/animation';
import type { Scene } from '../../src/types/figure';
import { type Drawing, keyMoment } from './drawings';
import { pictureSvg } from './svg';

/** Two and a half pixels to the point on the largest card. */
const LARGEST = { width: 800, height: 500 };

export const stillPath = ({ movement }: Drawing): string =>
  `assets/${movement.illustration}`;
export const fingerprintsPath = (group: string): string =>
  `assets/stills/fingerprints/${group}.json`;

export function stillSvg(scene: Scene): string {
  const animation = animationFor(scene);
  const { left, top, right, bottom } = animation.box;
  const zoom = Math.min(LARGEST.width / (right - left), LARGEST.height / (bottom - top));
  return pictureSvg(
    animation,
    keyMoment(scene),
    Math.round((right - left) * zoom),
    Math.round((bottom - top) * zoom)
  );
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
