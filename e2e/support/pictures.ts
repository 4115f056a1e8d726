/** Test photos with coloured spots at known angles, and finding those spots on screen. */
import sharp from 'sharp';

/** Each dot belongs on the spot of its colour. */
const COLOURS = {
  'Right shoulder': [255, 0, 0],
  'Left shoulder': [0, 0, 255],
  'Right hip': [0, 255, 0],
  'Left hip': [255, 0, 255],
  Ear: [255, 0, 0],
  Shoulder: [0, 0, 255],
};

/** For EXIF orientations 1 to 8, the matrix from the upright picture to the stored one. */
const storing = (w, h) => [
  [1, 0, 0, 1, 0, 0],
  [-1, 0, 0, 1, w, 0],
  [-1, 0, 0, -1, w, h],
  [1, 0, 0, -1, 0, h],
  [0, 1, 1, 0, 0, 0],
  [0, -1, 1, 0, 0, w],
  [0, -1, -1, 0, h, w],
  [0, 1, -1, 0, h, 0],
];

async function picture({ width, height, orientation = 1 }, spots) {
  const [across, down] = orientation > 4 ? [height, width] : [width, height];
  const radius = Math.max(width, height) / 30;
  const circles = Object.entries(spots).map(
    ([dot, [x, y]]) =>
      `<circle cx="${x}" cy="${y}" r="${radius}" fill="rgb(${COLOURS[dot]})"/>`
  );
  const svg = `<svg width="${across}" height="${down}">
    <rect width="100%" height="100%" fill="grey"/>
    <g transform="matrix(${storing(width, height)[orientation - 1]})">${circles.join('')}</g>
  </svg>`;
  const buffer = await sharp(Buffer.from(svg))
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

const slope = (degrees) => Math.tan((degrees * Math.PI) / 180);

/** A positive tilt raises her left side, which is on the right of the picture. */
export function frontPicture(shape, { shoulders, hips }) {
  const reach = shape.width * 0.35;
  const spot = (side, level, tilt) => [
    shape.width / 2 + side * reach,
    shape.height * level - side * reach * slope(tilt),
  ];
  return picture(shape, {
    'Right shoulder': spot(-1, 0.35, shoulders),
    'Left shoulder': spot(1, 0.35, shoulders),
    'Right hip': spot(-1, 0.8, hips),
    'Left hip': spot(1, 0.8, hips),
  });
}

export function sidePicture(shape, { head, facing }) {
  const ahead = shape.height * 0.7 * slope(head) * (facing === 'Right' ? 1 : -1);
  return picture(shape, {
    Ear: [shape.width / 2 + ahead, shape.height * 0.15],
    Shoulder: [shape.width / 2, shape.height * 0.85],
  });
}

/** The middle of each dot's spot as the page shows it, in CSS pixels. */
export async function findSpots(page, dots) {
  const shot = await page.screenshot({
    // The dots would cover the spots, and the loupe would show one twice.
    style:
      '[role=radiogroup] > :not(:first-child), [aria-hidden=true] { visibility: hidden }',
  });
  const { data, info } = await sharp(shot).raw().toBuffer({ resolveWithObject: true });
  const density = info.width / page.viewportSize().width;
  return dots.map((dot) => {
    const [red, green, blue] = COLOURS[dot];
    const sum = { x: 0, y: 0, count: 0 };
    for (let pixel = 0, at = 0; at < data.length; pixel += 1, at += info.channels) {
      const distance =
        Math.abs(data[at] - red) +
        Math.abs(data[at + 1] - green) +
        Math.abs(data[at + 2] - blue);
      if (distance < 100) {
        sum.x += (pixel % info.width) + 0.5;
        sum.y += Math.floor(pixel / info.width) + 0.5;
        sum.count += 1;
      }
    }
    return { x: sum.x / sum.count / density, y: sum.y / sum.count / density };
  });
}
