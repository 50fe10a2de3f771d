import type {Place} from '@domain/place';

export type Company = Place & {name: string};

/** Coordinates are on an A4 page of 840 by 1188. */
export const LEFT = 64;
export const MIDDLE = 440;
export const RIGHT = 776;

const INK_COLOR = '#1b1d22';
const CAPTION_COLOR = '#555b66';

/** The widths of the five bars of each digit in Interleaved 2 of 5. */
const ITF_PATTERNS = [
  '11331',
  '31113',
  '13113',
  '33111',
  '11313',
  '31311',
  '13311',
  '11133',
  '31131',
  '13131',
];
const ITF_MODULE_WIDTH = 2;

export function drawText(
  x: number,
  y: number,
  text: string,
  {size = 15, weight = 400, color = INK_COLOR, anchor = 'start'} = {},
): string {
  const content = text.replace(/&/g, '&amp;');
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${color}" text-anchor="${anchor}">${content}</text>`;
}

export function drawLines(x: number, y: number, lines: readonly string[]): string {
  return lines.map((line, index) => drawText(x, y + index * 22, line)).join('');
}

export function drawRule(y: number, color = '#b9bec7'): string {
  return `<path d="M${LEFT} ${y}H${RIGHT}" stroke="${color}" stroke-width="1.2"/>`;
}

export function listAddressLines({name, address}: Company): string[] {
  return [name, ...address.split(', ')];
}

export function drawSection(
  x: number,
  y: number,
  caption: string,
  lines: readonly string[],
  color = CAPTION_COLOR,
): string {
  return drawText(x, y, caption, {size: 13, weight: 700, color}) + drawLines(x, y + 26, lines);
}

/** The first row is the header. */
export function drawTable(y: number, columnXs: readonly number[], rows: readonly string[][]): string {
  return rows
    .flatMap((row, rowIndex) => [
      ...columnXs.map((x, columnIndex) =>
        drawText(x, y + rowIndex * 36, row[columnIndex] ?? '', {
          size: 14,
          weight: rowIndex === 0 ? 700 : 400,
        }),
      ),
      drawRule(y + rowIndex * 36 + 13),
    ])
    .join('');
}

/** `digits` must have an even length. */
export function drawBarcode(x: number, y: number, digits: string): string {
  const digitWidths = (digits.match(/\d\d/g) ?? []).flatMap(pair => {
    const [bars = '', spaces = ''] = [...pair].map(digit => ITF_PATTERNS[Number(digit)]);
    return [...bars].flatMap((bar, index) => [bar, spaces.charAt(index)]);
  });
  const widths = [...'1111', ...digitWidths, ...'311'].map(width => Number(width) * ITF_MODULE_WIDTH);
  const totalWidth = widths.reduce((sum, width) => sum + width);
  const bars = `<path d="M${x} ${y + 28}h${totalWidth}" stroke="${INK_COLOR}" stroke-width="56" stroke-dasharray="${widths.join(' ')}"/>`;
  return bars + drawText(x + totalWidth / 2, y + 76, digits, {size: 13, anchor: 'middle'});
}

/** Returns an SVG of the page as a camera sees it: on a desk, slightly rotated and unevenly lit. */
export function drawPhoto(parts: readonly string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="2668" viewBox="-80 -73 1000 1334" font-family="Helvetica, Arial, Liberation Sans, sans-serif">
    <linearGradient id="light" x2="1" y2="1"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.18"/></linearGradient>
    <rect x="-80" y="-73" width="1000" height="1334" fill="#6d5440"/>
    <g transform="rotate(-1.5 420 594)"><rect width="840" height="1188" fill="#fdfcf8"/>${parts.join('')}</g>
    <rect x="-80" y="-73" width="1000" height="1334" fill="url(#light)"/>
  </svg>`;
}
