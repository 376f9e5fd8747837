import sharp, { type Sharp } from 'sharp';

export const SCREEN_SIZE = { width: 390, height: 844 };

const SCREEN_RADIUS = 30;
const BEZEL_WIDTH = 9;
const GAP = 56;
const MARGIN = 64;
const STAGGER = 36;

function drawPhone(screen: Buffer, index: number): string {
  const { width, height } = SCREEN_SIZE;
  return `
    <g transform="translate(${MARGIN + index * (width + GAP)} ${MARGIN + (index % 2) * STAGGER})">
      <use href="#screen" stroke="#10201d" stroke-width="${2 * BEZEL_WIDTH}" filter="url(#shadow)"/>
      <image width="${width}" height="${height}" clip-path="url(#clip)"
        href="data:image/png;base64,${screen.toString('base64')}"/>
    </g>`;
}

/** Frames each PNG of `screens` as a phone, side by side. */
export function composeStrip(screens: Buffer[]): Sharp {
  const width = 2 * MARGIN + screens.length * (SCREEN_SIZE.width + GAP) - GAP;
  const height = 2 * MARGIN + SCREEN_SIZE.height + STAGGER;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <defs>
        <rect id="screen" width="${SCREEN_SIZE.width}" height="${SCREEN_SIZE.height}" rx="${SCREEN_RADIUS}"/>
        <clipPath id="clip"><use href="#screen"/></clipPath>
        <filter id="shadow" x="-25%" width="150%">
          <feDropShadow dx="0" dy="14" stdDeviation="16" flood-color="#0a3f39" flood-opacity="0.3"/>
        </filter>
        <linearGradient id="sunrise" x2="1" y2="1">
          <stop stop-color="#b5e2da"/><stop offset="1" stop-color="#fdf0c8"/>
        </linearGradient>
      </defs>
      <rect width="100%" height="100%" rx="40" fill="url(#sunrise)"/>
      ${screens.map(drawPhone).join('')}
    </svg>`;
  return sharp(Buffer.from(svg));
}
