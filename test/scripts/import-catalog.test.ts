import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { CatalogInput } from '@/scripts/catalog/catalog-schema';
import { connectAdmin } from '@/test/support/admin-connection';
import { buildRestaurantInput } from '@/test/support/catalog-input-builders';

const { projectId, firestore, disconnect } = connectAdmin();
const directory = mkdtempSync(path.join(tmpdir(), 'import-'));

afterAll(disconnect);
afterAll(() => rmSync(directory, { recursive: true }));

function runImportCommand(catalog: CatalogInput) {
  const filePath = path.join(directory, 'catalog.json');
  writeFileSync(filePath, JSON.stringify(catalog));
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/import-catalog.ts', filePath], {
    encoding: 'utf8',
    env: { ...process.env, GCLOUD_PROJECT: projectId },
  });
}

test('prints the counts and exits with 0 after an import', () => {
  const result = runImportCommand({ restaurants: [buildRestaurantInput()] });

  expect(result).toMatchObject({
    status: 0,
    stdout: 'Restaurants: 1 created, 0 updated, 0 unchanged.\n',
  });
});

test('exits with 1 and writes no restaurant when a later one is invalid', async () => {
  const restaurants = [buildRestaurantInput({ id: 'valid' }), buildRestaurantInput({ taxRate: 9 })];

  const result = runImportCommand({ restaurants });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('[1].taxRate') });
  expect((await firestore.doc('restaurants/valid').get()).exists).toBe(false);
});
