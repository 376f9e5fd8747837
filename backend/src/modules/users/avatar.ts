import sharp from 'sharp';
import { refuse } from '../../infrastructure/refusal';

const SIZE = 256;
// A tiny file can claim enormous dimensions; this still admits a 50-megapixel camera.
const MAX_PIXELS = 52_000_000;

// Only photo formats are decoded: an SVG, for one, is a program that can take minutes to draw.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map((format) => `VipsForeignLoad${format}`),
});

/** Upright, square and encoded afresh, which leaves the EXIF data and its location behind. */
export async function toAvatar(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize(SIZE, SIZE)
      .webp()
      .toBuffer();
  } catch {
    return refuse('INVALID_PHOTO');
  }
}
