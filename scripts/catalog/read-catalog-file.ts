import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import type { Catalog } from './catalog-schema';
import { parseCatalog } from './parse-catalog';

function parseJson(text: string, filePath: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = String(error)
      .replace(/\s+/g, ' ')
      .replace(
        /position (\d+).*/,
        (_, offset) => `line ${text.slice(0, offset).split('\n').length}`,
      );
    throw new Error(`${filePath} is not valid JSON. ${cause}`);
  }
}

export async function readCatalogFile(filePath: string): Promise<Catalog> {
  const bytes = await readFile(filePath);
  if (!isUtf8(bytes)) {
    throw new Error(`${filePath} is not UTF-8 text. Save it with the UTF-8 encoding.`);
  }
  // TextDecoder removes the byte order mark that Windows editors write.
  return parseCatalog(parseJson(new TextDecoder().decode(bytes), filePath));
}
