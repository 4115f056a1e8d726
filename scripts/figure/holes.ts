/** Finds holes in a shape, where a piece that runs anticlockwise cancels the piece beneath it. */
import range from 'lodash-es/range';
import sum from 'lodash-es/sum';

import { type Point, UNITS } from '../../src/figure/drawing/path';

/** Each piece of a path as a polygon, in centimetres. */
function polygonsOf(d: string): Point[][] {
  const polygons: Point[][] = [];
  let [x, y, controlX, controlY] = [0, 0, 0, 0];
  for (const [, command, rest] of d.matchAll(/([MLqt])([^MLqtz]*)/g)) {
    const numbers = (rest.match(/-?\d+/g) ?? []).map(Number);
    if (command === 'M') {
      polygons.push([]);
    }
    const polygon = polygons[polygons.length - 1];
    if (command === 'M' || command === 'L') {
      [x, y] = numbers.splice(0, 2);
      polygon.push({ x: x / UNITS, y: y / UNITS });
    }
    while (numbers.length) {
      const [byX, byY] =
        command === 'q' ? numbers.splice(0, 2) : [x - controlX, y - controlY];
      const [toX, toY] = numbers.splice(0, 2);
      for (const t of [0.25, 0.5, 0.75, 1]) {
        const pull = 2 * t * (1 - t);
        polygon.push({
          x: (x + pull * byX + t * t * toX) / UNITS,
          y: (y + pull * byY + t * t * toY) / UNITS,
        });
      }
      [controlX, controlY, x, y] = [x + byX, y + byY, x + toX, y + toY];
    }
  }
  return polygons;
}

const ROW = 0.5;

/** In square centimetres. */
export function holeArea(d: string): number {
  const polygons = polygonsOf(d);
  const rows = new Map<number, { x: number; piece: number; way: number }[]>();
  polygons.forEach((polygon, piece) =>
    polygon.forEach((from, index) => {
      const to = polygon[(index + 1) % polygon.length];
      const [first, last] = [from.y, to.y]
        .map((y) => Math.ceil(y / ROW))
        .sort((a, b) => a - b);
      for (const row of range(first, last)) {
        const x = from.x + ((to.x - from.x) * (row * ROW - from.y)) / (to.y - from.y);
        rows.set(row, [
          ...(rows.get(row) ?? []),
          { x, piece, way: Math.sign(to.y - from.y) },
        ]);
      }
    })
  );
  let area = 0;
  for (const crossings of rows.values()) {
    const windings = polygons.map(() => 0);
    crossings
      .sort((a, b) => a.x - b.x)
      .forEach(({ x, piece, way }, index) => {
        if (windings.some(Boolean) && !sum(windings)) {
          area += (x - crossings[index - 1].x) * ROW;
        }
        windings[piece] += way;
      });
  }
  return area;
}
