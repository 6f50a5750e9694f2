import { parseArgs } from 'node:util';

import { getFirestore } from 'firebase-admin/firestore';

import { readCatalogFile } from './catalog/read-catalog-file';
import { writeCatalog } from './catalog/write-catalog';
import { connectToProject, runOperatorCommand } from './operator-command';

void runOperatorCommand(async () => {
  const [filePath, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (!filePath || extraArguments.length > 0) {
    throw new Error('Usage: npm run catalog:import -- FILE');
  }
  const catalog = await readCatalogFile(filePath);
  const firestore = getFirestore(connectToProject());
  const { created, updated, unchanged } = await writeCatalog(firestore, catalog);
  return `Restaurants: ${created} created, ${updated} updated, ${unchanged} unchanged.`;
});
