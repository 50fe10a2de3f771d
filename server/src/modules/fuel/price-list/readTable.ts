import {CsvError, parse, type Info} from 'csv-parse/sync';
import {splitSearchWords} from '@domain/searchText';
import {FUEL_TYPES, type FuelType} from '@domain/vehicle';
import {OperatorError} from '../../../operatorError';

const REQUIRED_COLUMNS = ['latitude', 'longitude', 'date'] as const;
const COLUMNS = [...REQUIRED_COLUMNS, ...FUEL_TYPES];
type Column = (typeof REQUIRED_COLUMNS)[number] | FuelType;

export interface TableRow {
  lineNumber: number;
  cells: Partial<Record<Column, string>>;
}

interface Header {
  lineNumber: number;
  delimiter: string;
  /** Undefined for a column that is ignored. */
  columns: (Column | undefined)[];
}

const COLUMN_TITLES: Record<Column, string[]> = {
  latitude: ['latitude', 'lat', 'Breitengrad'],
  longitude: ['longitude', 'lon', 'long', 'Längengrad'],
  date: ['date', 'updated', 'updated at', 'valid from', 'Datum', 'gültig ab'],
  diesel: ['diesel', 'gazole', 'gasolio', 'gasóleo'],
  petrol: ['petrol', 'Benzin', 'Super 95', 'Euro 95'],
  lng: ['lng', 'gnl'],
  electric: ['electric', 'electricity', 'Strom'],
};
const UNIT_WORDS = ['price', 'preis', 'eur', 'per', 'l', 'litre', 'liter', 'kg', 'kwh'];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;

function normalizeTitle(title: string): string {
  return splitSearchWords(title)
    .filter(word => !UNIT_WORDS.includes(word))
    .join('');
}

function findColumn(title: string): Column | undefined {
  return COLUMNS.find(column => COLUMN_TITLES[column].map(normalizeTitle).includes(normalizeTitle(title)));
}

/** The header is the line that names the most columns, with the delimiter that yields them. */
function findHeader(lines: readonly string[]): Header {
  const countKnownColumns = ({columns}: Header) => columns.filter(Boolean).length;
  return lines
    .slice(0, MAX_HEADER_LINE_NUMBER)
    .flatMap((line, index) =>
      DELIMITERS.map(delimiter => ({
        lineNumber: index + 1,
        delimiter,
        columns: line.split(delimiter).map(findColumn),
      })),
    )
    .reduce((best, header) => (countKnownColumns(header) > countKnownColumns(best) ? header : best));
}

function assertColumns(columns: Header['columns']): void {
  const missingColumns: string[] = REQUIRED_COLUMNS.filter(column => !columns.includes(column));
  if (!FUEL_TYPES.some(fuelType => columns.includes(fuelType))) missingColumns.push(FUEL_TYPES.join(' or '));
  if (missingColumns.length > 0)
    throw new OperatorError(
      `Expected a UTF-8 CSV file with a header. Missing columns: ${missingColumns.join(', ')}.`,
    );

  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) throw new OperatorError(`The header has more than one column for ${repeatedColumn}.`);
}

function parseRecords(lines: readonly string[], {lineNumber, delimiter}: Header) {
  // Title lines are blanked, not removed, so that line numbers stay those of the file.
  const text = lines.map((line, index) => (index + 1 < lineNumber ? '' : line)).join('\n');
  try {
    return parse(text, {
      delimiter,
      info: true,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
    }) as unknown as {record: string[]; info: Info}[];
  } catch (error) {
    throw error instanceof CsvError ? new OperatorError(`Invalid CSV: ${error.message}`) : error;
  }
}

export function readTable(text: string): TableRow[] {
  const lines = text.split(/\r\n?|\n/);
  const header = findHeader(lines);
  assertColumns(header.columns);
  const [headerRecord, ...records] = parseRecords(lines, header);
  const columns = headerRecord?.record.map(findColumn) ?? [];

  return records.map(({record, info: {lines: lineNumber}}) => {
    if (record.slice(columns.length).some(Boolean))
      throw new OperatorError(
        `Line ${lineNumber}: expected ${columns.length} fields, got ${record.length}. Quote values that contain "${header.delimiter}".`,
      );
    const entries = columns.flatMap((column, index) => (column ? [[column, record[index]] as const] : []));
    return {lineNumber, cells: Object.fromEntries(entries)};
  });
}
