import { existsSync } from 'node:fs';
import path from 'node:path';

import cors from 'cors';
import express, { Router } from 'express';

import { DEMO_PHOTOS } from '@/dev/demo/photos';
import { renderIllustration } from '@/dev/demo/render-illustration';

const BASEMAP_PATH = 'data/portland-basemap.geojson';

/** Serves the photos and the basemap in `assetDirectory`, with a fallback for each absent file. */
export function createAssetRouter(assetDirectory: string): Router {
  return Router()
    .use(cors())
    .use('/photos', express.static(path.join(assetDirectory, 'photos')))
    .get('/photos/:photoName.jpg', async ({ params }, response) => {
      const index = DEMO_PHOTOS.findIndex(({ name }) => name === params.photoName);
      const photo = DEMO_PHOTOS[index];
      if (!photo) return response.sendStatus(404);
      return response.type('jpg').send(await renderIllustration(photo.illustrationName, index));
    })
    .get('/basemap.geojson', (_request, response) => {
      if (existsSync(path.join(assetDirectory, BASEMAP_PATH))) {
        response.sendFile(BASEMAP_PATH, { root: assetDirectory });
      } else {
        response.json({ type: 'FeatureCollection', features: [] });
      }
    });
}
