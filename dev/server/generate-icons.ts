// Renders the app's icons in frontend/assets from the SVG sources in dev/icons.

import path from 'node:path';
import sharp from 'sharp';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../icons');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../frontend/assets');

interface Icon {
  name: string;
  size: number;
  mark: string;
  /** The mark's height as a fraction of `size`. */
  markScale: number;
  background?: string;
}

// Android's launchers may crop an adaptive icon to the central circle of 66 in 108.
const ADAPTIVE_MARK_SCALE = 0.5;

const ICONS: Icon[] = [
  { name: 'icon', size: 1024, mark: 'mark', markScale: 0.74, background: 'square' },
  { name: 'adaptive-icon', size: 1024, mark: 'mark', markScale: ADAPTIVE_MARK_SCALE },
  {
    name: 'adaptive-icon-monochrome',
    size: 1024,
    mark: 'mark-monochrome',
    markScale: ADAPTIVE_MARK_SCALE,
  },
  { name: 'splash-icon', size: 1024, mark: 'mark', markScale: 0.68, background: 'disc' },
  { name: 'favicon', size: 48, mark: 'mark', markScale: 0.84, background: 'disc' },
];

function renderSource(name: string, size: number): Promise<Buffer> {
  return sharp(path.join(SOURCE_DIRECTORY, `${name}.svg`))
    .resize(Math.round(size))
    .toBuffer();
}

async function writeIcon({ name, size, mark, markScale, background }: Icon): Promise<void> {
  const layers = [await renderSource(mark, size * markScale)];
  if (background) layers.unshift(await renderSource(background, size));
  await sharp({ create: { width: size, height: size, channels: 4, background: 'transparent' } })
    .composite(layers.map((input) => ({ input })))
    .png({ palette: true, dither: 0 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

await Promise.all(ICONS.map(writeIcon));
