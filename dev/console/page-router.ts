import path from 'node:path';

import { build } from 'esbuild';
import { Router } from 'express';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/tokens';
import type { Colors } from '@/constants/tokens';
import { PROJECT_ROOT } from '@/dev/paths';

const PAGE_DIRECTORY = path.join(__dirname, 'page');

/** Bundles the page on every request, so that a reload shows an edit. */
async function bundlePage(extension: string): Promise<string | undefined> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PAGE_DIRECTORY, 'main.tsx')],
    outdir: PAGE_DIRECTORY,
    write: false,
    bundle: true,
    jsx: 'automatic',
    loader: { '.ttf': 'dataurl', '.webp': 'dataurl' },
  });
  return outputFiles.find((file) => file.path.endsWith(extension))?.text;
}

function renderColorVariables(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

const COLOR_STYLESHEET = `${renderColorVariables(LIGHT_COLORS)}
@media (prefers-color-scheme: dark) { ${renderColorVariables(DARK_COLORS)} }`;

export function createPageRouter(): Router {
  return Router()
    .get('/', (_request, response) => response.sendFile('index.html', { root: PAGE_DIRECTORY }))
    .get('/logo.svg', (_request, response) =>
      response.sendFile('assets/brand/logo.svg', { root: PROJECT_ROOT }),
    )
    .get('/colors.css', (_request, response) => response.type('css').send(COLOR_STYLESHEET))
    .get(['/main.js', '/main.css'], async (request, response) => {
      const extension = path.extname(request.path);
      response.type(extension).send(await bundlePage(extension));
    });
}
