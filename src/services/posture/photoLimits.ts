/** The limits that every source of photos shares. */

/** A pixel is then about a millimetre of her: finer than a dot can be placed. */
export const LONGEST_SIDE = 2048;
export const JPEG_QUALITY = 0.9;

export class NoSpaceError extends Error {
  constructor() {
    super('There is no space left for a photo');
  }
}
