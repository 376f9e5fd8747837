import sharp from 'sharp';
import { refuse } from '../../infrastructure/refusal';

const SIZE = 256;
// A tiny file can claim enormous dimensions; this still admits a 50-megapixel camera.
const MAX_PIXELS = 52_000_000;

// Decode raster formats only: a crafted SVG can take minutes to render.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map((format) => `VipsForeignLoad${format}`),
});

/** Orients, crops and re-encodes `upload`, which strips its EXIF data, including the location. */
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
