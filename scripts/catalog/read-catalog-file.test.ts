import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildRestaurantInput } from '@/test/support/catalog-input-builders';

import { readCatalogFile } from './read-catalog-file';

const CATALOG_JSON = JSON.stringify({ restaurants: [buildRestaurantInput()] }, null, 2);
const directory = mkdtempSync(path.join(tmpdir(), 'catalog-'));

afterAll(() => rmSync(directory, { recursive: true }));

function readFileContent(content: string, encoding: BufferEncoding = 'utf8') {
  const filePath = path.join(directory, 'catalog.json');
  writeFileSync(filePath, content, encoding);
  return readCatalogFile(filePath);
}

test('reads a file with a byte order mark and CRLF line endings like a plain one', async () => {
  const windowsCatalog = await readFileContent(`\uFEFF${CATALOG_JSON.replaceAll('\n', '\r\n')}`);

  expect(windowsCatalog).toEqual(await readFileContent(CATALOG_JSON));
});

test.each(['latin1', 'utf16le'] as const)(
  'rejects %s instead of misreading it',
  async (encoding) => {
    await expect(readFileContent(CATALOG_JSON, encoding)).rejects.toThrow('is not UTF-8 text');
  },
);

test('names the line of a JSON syntax error', async () => {
  await expect(readFileContent('{\n"restaurants": [],\n}')).rejects.toThrow(
    /not valid JSON.*line 3/,
  );
});
