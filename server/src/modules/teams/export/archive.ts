import {Readable} from 'node:stream';
import {makeZip} from 'client-zip';
import pg from 'pg';
import type {Database} from '../../../db/database';
import {listTeamMembers} from '../members';
import type {Team} from '../schemas';
import {listTeamTables, readTeamRows, type TeamTable} from './tables';

interface ZipEntry {
  name: string;
  input: string | AsyncIterable<Buffer>;
}

/** The binary column of each table that holds JPEG images. Each image becomes a file. */
export const IMAGE_COLUMNS: Partial<Record<string, string>> = {invoice_scans: 'jpeg', pod_photos: 'jpeg'};

// A route's plan can exceed 1 MB, and an image several.
const JSON_PAGE_ROW_COUNT = 50;
const IMAGE_PAGE_ROW_COUNT = 4;

async function* encodeJsonRows(db: Database, teamId: string, table: TeamTable): AsyncGenerator<Buffer> {
  const omittedColumn = pg.escapeLiteral(IMAGE_COLUMNS[table.name] ?? '');
  const query = {valueSql: `(to_jsonb(stored) - ${omittedColumn})::text`, pageRowCount: JSON_PAGE_ROW_COUNT};

  let separator = '\n';
  yield Buffer.from('[');
  for await (const {value} of readTeamRows<string>(db, teamId, table, query)) {
    yield Buffer.from(separator + value);
    separator = ',\n';
  }
  yield Buffer.from('\n]\n');
}

async function* listImageEntries(db: Database, teamId: string, table: TeamTable): AsyncGenerator<ZipEntry> {
  const imageColumn = IMAGE_COLUMNS[table.name];
  if (!imageColumn) return;
  const query = {valueSql: pg.escapeIdentifier(imageColumn), pageRowCount: IMAGE_PAGE_ROW_COUNT};
  for await (const {key, value} of readTeamRows<Buffer | null>(db, teamId, table, query)) {
    const fileName = key.filter(part => part !== teamId).join('_');
    if (value) yield {name: `${table.name}/${fileName}.jpg`, input: Readable.from([value])};
  }
}

async function* listEntries(db: Database, team: Team): AsyncGenerator<ZipEntry> {
  yield {name: 'team.json', input: JSON.stringify(team, null, 2)};
  yield {name: 'members.json', input: JSON.stringify(await listTeamMembers(db, team.id), null, 2)};
  for (const table of await listTeamTables(db)) {
    yield {name: `${table.name}.json`, input: encodeJsonRows(db, team.id, table)};
    yield* listImageEntries(db, team.id, table);
  }
}

/**
 * Reads the database only as fast as the stream is consumed. Entries are not compressed, because the
 * CompressionStream of Node 20 ignores backpressure and would buffer a whole table.
 */
export function createTeamArchive(db: Database, team: Team): Readable {
  return Readable.fromWeb(makeZip(listEntries(db, team)));
}
