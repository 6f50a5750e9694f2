import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { LIGHT_COLORS } from '@/constants/tokens';

import { runOperatorCommand } from './operator-command';

const BRAND_DIRECTORY = path.join(__dirname, '../assets/brand');

const { brand, onPrimary, transparent } = LIGHT_COLORS;

const ICONS = [
  { name: 'icon', canvasPx: 1024, logoPx: 660, color: onPrimary, background: brand },
  // Android's mask guarantees only the central circle, 66/108 of the canvas in diameter.
  { name: 'adaptive-icon', canvasPx: 1024, logoPx: 440, color: onPrimary, background: transparent },
  {
    name: 'notification-icon',
    canvasPx: 96,
    logoPx: 84,
    color: onPrimary,
    background: transparent,
  },
  // Android also masks the splash image to a circle.
  { name: 'splash-icon', canvasPx: 1024, logoPx: 720, color: brand, background: transparent },
];

async function renderIcon(logoSvg: string, icon: (typeof ICONS)[number]) {
  const { name, canvasPx, logoPx, color, background } = icon;
  const logo = await sharp(Buffer.from(logoSvg.replace(brand, color)))
    .resize(logoPx)
    .toBuffer();
  const image = sharp({
    create: { width: canvasPx, height: canvasPx, channels: 4, background },
  }).composite([{ input: logo }]);

  // The App Store rejects an icon with an alpha channel.
  if (background !== transparent) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(BRAND_DIRECTORY, `${name}.png`));
}

void runOperatorCommand(async () => {
  const logoSvg = await readFile(path.join(BRAND_DIRECTORY, 'logo.svg'), 'utf8');
  await Promise.all(ICONS.map((icon) => renderIcon(logoSvg, icon)));
  return `Wrote ${ICONS.length} images to ${BRAND_DIRECTORY}`;
});
