import {unzipSync} from 'fflate';
import {parseFrenchRecords, parseFrenchXml} from './frenchFeed';
import {parseItalianFeed} from './italianFeed';
import type {PriceReport} from './priceReport';
import {parseSpanishFeed} from './spanishFeed';

const HEAD_BYTE_COUNT = 500;
const MAX_UNZIPPED_BYTE_COUNT = 64 * 1024 * 1024;
const ZIP_SIGNATURE = 'PK';

function readHead(body: Buffer): string {
  return decodeText(body.subarray(0, HEAD_BYTE_COUNT)).trimStart();
}

function decodeText(body: Buffer): string {
  return new TextDecoder().decode(body);
}

function unzipXml(archive: Buffer): Buffer {
  const [content] = Object.values(
    unzipSync(archive, {
      filter: file => file.name.endsWith('.xml') && file.originalSize <= MAX_UNZIPPED_BYTE_COUNT,
    }),
  );
  if (!content) throw new Error(`The archive has no XML file of at most ${MAX_UNZIPPED_BYTE_COUNT} bytes`);
  return Buffer.from(content);
}

export function isItalianStationFile(body: Buffer): boolean {
  return /idImpianto.Gestore/.test(readHead(body));
}

/** Identifies the publisher's format by its content. Italian prices are located through `italianStationFile`. */
export async function parseFeed(body: Buffer, italianStationFile?: Buffer): Promise<PriceReport[]> {
  const head = readHead(body);
  if (head.startsWith(ZIP_SIGNATURE)) return parseFrenchXml(unzipXml(body).toString('latin1'));
  if (head.includes('<pdv_liste')) return parseFrenchXml(body.toString('latin1'));
  if (head.startsWith('[')) return parseFrenchRecords(JSON.parse(decodeText(body)));
  if (head.includes('"ListaEESSPrecio"')) return parseSpanishFeed(JSON.parse(decodeText(body)));
  if (!head.includes('descCarburante'))
    throw new Error('Expected the French XML or JSON export, the Spanish JSON or an Italian CSV file');
  if (!italianStationFile)
    throw new Error('Italian prices need anagrafica_impianti_attivi.csv from FUEL_FEED_URLS');
  return parseItalianFeed(decodeText(italianStationFile), decodeText(body));
}
