// Redraws phone/assets. Run it with `node dev/draw-app-icons.ts` after changing the mark.
import { join } from 'node:path';
import sharp from 'sharp';
import { PHONE_PROJECT_DIRECTORY } from './paths.ts';

interface IconSpecification {
  fileName: string;
  sizePixels: number;
  /** The mark's share of the width. */
  markScale: number;
  background?: string;
}

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePixels: 1024, markScale: 0.68, background: '#0B6B5D' },
  // Android's masks keep only a central circle of 61% of the width.
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markScale: 0.48 },
  { fileName: 'notification-icon.png', sizePixels: 96, markScale: 0.92 },
];

/** The score gauge around a tick, 100 units wide and centred on the origin. */
const MARK_PATH = 'M-36 31 A44 44 0 1 1 36 31 M-17 8 L-5 20 L18 -6';

async function drawIcon({
  fileName,
  sizePixels,
  markScale,
  background,
}: IconSpecification): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="-50 -50 100 100">
    <path d="${MARK_PATH}" transform="scale(${markScale})" fill="none" stroke="white"
      stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background !== undefined && { background })
    .toFile(join(PHONE_PROJECT_DIRECTORY, 'assets', fileName));
}

await Promise.all(ICONS.map(drawIcon));
