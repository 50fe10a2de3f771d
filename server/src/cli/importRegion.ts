import {parseSettings, readEnvironment} from '../config';
import {openDatabase} from '../db/connect';
import {createLogger} from '../logger';
import {OperatorError, runMain} from '../operatorError';
import {resolveUserPath} from '../paths';
import {importRegion} from '../region/importRegion';
import {createProgressPrinter} from '../region/progress';

runMain(async () => {
  const [pbfPath, ...otherArguments] = process.argv.slice(2);
  if (!pbfPath || otherArguments.length > 0)
    throw new OperatorError('Usage: npm run import:region --prefix server -- <file.osm.pbf>');

  const settings = parseSettings(readEnvironment(), ['DATABASE_URL', 'REGION_DIRECTORY']);
  const db = await openDatabase(settings.DATABASE_URL, createLogger('warn'));
  try {
    const {version, graphId} = await importRegion(db, {
      pbfPath: resolveUserPath(pbfPath),
      regionDirectory: settings.REGION_DIRECTORY,
      reportProgress: createProgressPrinter(),
    });
    console.log(`Region version ${version} with graph ${graphId} is in service.`);
  } finally {
    await db.close();
  }
});
