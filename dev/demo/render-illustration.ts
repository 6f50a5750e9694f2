import { existsSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { LIGHT_COLORS } from '@/constants/tokens';
import { PROJECT_ROOT } from '@/dev/paths';

const ILLUSTRATION_DIRECTORIES = ['assets/illustrations', 'dev/demo/illustrations'];
const TINTS = ['blueTint', 'pinkTint', 'yellowTint', 'peachTint', 'mintTint'] as const;

/** In pixels. The centered 256-pixel illustration stays whole in any crop from 1:1 to 3:1. */
const CANVAS_SIZE = { width: 840, height: 440 };

/** Returns a JPEG of the illustration. Consecutive `tintIndex` values give different backgrounds. */
export function renderIllustration(illustrationName: string, tintIndex: number): Promise<Buffer> {
  const filePath = ILLUSTRATION_DIRECTORIES.map((directory) =>
    path.join(PROJECT_ROOT, directory, `${illustrationName}.webp`),
  ).find(existsSync);
  const background = LIGHT_COLORS[TINTS[tintIndex % TINTS.length] ?? 'fill'];

  return sharp({ create: { ...CANVAS_SIZE, channels: 3, background } })
    .composite([{ input: filePath }])
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
