import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';
import sharp from 'sharp';

import { DEMO_PHOTOS } from '@/dev/demo/photos';
import { startServer } from '@/test/fakes/start-server';

import { createAssetRouter } from './asset-router';

let assetDirectory: string;
let server: Awaited<ReturnType<typeof startServer>>;

beforeEach(async () => {
  assetDirectory = await mkdtemp(path.join(tmpdir(), 'takewell-assets-'));
  server = await startServer(express().use(createAssetRouter(assetDirectory)));
});

afterEach(() => Promise.all([server.close(), rm(assetDirectory, { recursive: true })]));

async function writeAsset(relativePath: string, content: string) {
  const filePath = path.join(assetDirectory, relativePath);
  await mkdir(path.dirname(filePath));
  await writeFile(filePath, content);
}

test.each([
  ['/photos/pad-thai.jpg', 'photos/pad-thai.jpg'],
  ['/basemap.geojson', 'data/portland-basemap.geojson'],
])('serves %s from the asset directory', async (urlPath, relativePath) => {
  await writeAsset(relativePath, 'file content');

  const response = await fetch(`${server.url}${urlPath}`);

  expect(await response.text()).toBe('file content');
});

test('serves an illustration as a JPEG for every absent photo', async () => {
  const formats = await Promise.all(
    DEMO_PHOTOS.map(async ({ name }) => {
      const response = await fetch(`${server.url}/photos/${name}.jpg`);
      const { format } = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
      return format;
    }),
  );

  expect(new Set(formats)).toEqual(new Set(['jpeg']));
});

test('serves an empty basemap to any origin when the file is absent', async () => {
  const response = await fetch(`${server.url}/basemap.geojson`);

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(await response.json()).toEqual({ type: 'FeatureCollection', features: [] });
});
