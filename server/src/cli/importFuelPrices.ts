import fs from 'node:fs';
import {systemClock} from '@domain/time';
import {parseSettings, readEnvironment} from '../config';
import {openDatabase} from '../db/connect';
import {createLogger} from '../logger';
import {importPriceList} from '../modules/fuel/price-list/importPriceList';
import {OperatorError, runMain} from '../operatorError';
import {resolveUserPath} from '../paths';

const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;

function readPriceList(filePath: string): string {
  const stats = fs.statSync(filePath, {throwIfNoEntry: false});
  if (!stats?.isFile()) throw new OperatorError(`${filePath} is not a file.`);
  if (stats.size > MAX_FILE_BYTE_COUNT)
    throw new OperatorError(`${filePath} must have at most ${MAX_FILE_BYTE_COUNT} bytes, got ${stats.size}.`);
  return new TextDecoder().decode(fs.readFileSync(filePath));
}

runMain(async () => {
  const [csvPath, ...otherArguments] = process.argv.slice(2);
  if (!csvPath || otherArguments.length > 0)
    throw new OperatorError('Usage: npm run import:fuel-prices --prefix server -- <file.csv>');

  const text = readPriceList(resolveUserPath(csvPath));
  const settings = parseSettings(readEnvironment(), ['DATABASE_URL']);
  const db = await openDatabase(settings.DATABASE_URL, createLogger('warn'));
  try {
    const {storedCount, warnings} = await importPriceList({db, clock: systemClock}, text);
    for (const warning of warnings) console.warn(warning);
    if (storedCount === 0) throw new OperatorError('The list has no new price for a station of the region.');
    console.log(`Prices stored: ${storedCount}`);
  } finally {
    await db.close();
  }
});
