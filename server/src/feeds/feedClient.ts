import {promisify} from 'node:util';
import {gunzip} from 'node:zlib';
import {SECOND_MS} from '@domain/time';
import {hashText} from '../hash';

export interface FeedClient {
  /** Returns the decompressed body. No error message contains the credentials or the query of `url`. */
  fetchFeed(url: string, acceptedMediaTypes?: string): Promise<Buffer>;
}

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;
const DEFAULT_MAX_BYTE_COUNT = 64 * 1024 * 1024;
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

/** Identifies a feed in the database without storing the credentials in `url`. */
export function getFeedId(url: string): string {
  return hashText(url).toString('hex');
}

/** Returns `url` without its credentials and its query, which can contain an API key. */
export function redactFeedUrl(url: string): string {
  const {origin, pathname} = new URL(url);
  return origin + pathname;
}

/** Moves credentials into a header, because `fetch` rejects them in a URL. */
function createRequest(url: string, acceptedMediaTypes: string): Request {
  const target = new URL(url);
  const headers = new Headers({
    Accept: acceptedMediaTypes,
    'Accept-Encoding': 'gzip',
    'User-Agent': 'Gabarit',
  });
  if (target.username || target.password) {
    const credentials = `${decodeURIComponent(target.username)}:${decodeURIComponent(target.password)}`;
    headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    target.username = '';
    target.password = '';
  }
  return new Request(target, {headers});
}

async function readBody(body: AsyncIterable<Uint8Array>, maxByteCount: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount)
      throw new RangeError(`The response body is larger than ${maxByteCount} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** `timeoutMs` covers the whole download, and `maxByteCount` also applies after decompression. */
export function createFeedClient({
  timeoutMs = DEFAULT_TIMEOUT_MS,
  maxByteCount = DEFAULT_MAX_BYTE_COUNT,
} = {}): FeedClient {
  return {
    async fetchFeed(url, acceptedMediaTypes = '*/*') {
      const response = await fetch(createRequest(url, acceptedMediaTypes), {
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok || !response.body) {
        await response.body?.cancel();
        throw new Error(`Expected HTTP status 200 from ${redactFeedUrl(url)}, got ${response.status}`);
      }
      const body = await readBody(response.body, maxByteCount);
      // fetch decodes a Content-Encoding, but not a file that is published as .gz.
      const isGzipFile = body.subarray(0, GZIP_SIGNATURE.length).equals(GZIP_SIGNATURE);
      return isGzipFile ? promisify(gunzip)(body, {maxOutputLength: maxByteCount}) : body;
    },
  };
}
