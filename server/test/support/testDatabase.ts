import {inject} from 'vitest';
import {copyDatabase, createDatabaseIfMissing, runOnMaintenanceDatabase} from '../../dev/databaseAdmin';
import {DEV_DEFAULTS} from '../../dev/environment';
import {SAMPLE_PBF_PATH} from '../../dev/sample-region/paths';
import {openDatabase} from '../../src/db/connect';
import {createLogger} from '../../src/logger';
import {importRegion} from '../../src/region/importRegion';
import {findActiveRegion} from '../../src/region/repository';

async function createRegionDatabaseIfMissing(databaseUrl, pbfPath) {
  await createDatabaseIfMissing(databaseUrl);
  const db = await openDatabase(databaseUrl, createLogger('silent'));
  try {
    if (await findActiveRegion(db)) return;
    await importRegion(db, {
      pbfPath,
      regionDirectory: DEV_DEFAULTS.REGION_DIRECTORY,
      reportProgress: () => undefined,
    });
  } finally {
    await db.close();
  }
}

function copySampleTemplate(databaseUrl) {
  const templateUrl = inject('sampleTemplateUrl');
  return runOnMaintenanceDatabase(templateUrl, db =>
    db.runTransaction(async transaction => {
      // Excludes the other test workers.
      await transaction.execute('SELECT pg_advisory_xact_lock(hashtext($1))', [templateUrl]);
      await createRegionDatabaseIfMissing(templateUrl, SAMPLE_PBF_PATH);
      await copyDatabase(templateUrl, databaseUrl);
    }),
  );
}

/** `region` is undefined, 'sample' or the path of an extract. Its graph is built once and reused by later runs. */
export function createTestDatabase(databaseUrl, region) {
  if (region === 'sample') return copySampleTemplate(databaseUrl);
  return region ? createRegionDatabaseIfMissing(databaseUrl, region) : createDatabaseIfMissing(databaseUrl);
}
