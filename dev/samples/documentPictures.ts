import {DAY_MS} from '@domain/time';
import {COMPANIES, DEPOT} from '../../server/dev/sample-region/landmarks';
import {
  drawBarcode,
  drawLines,
  drawPhoto,
  drawRule,
  drawSection,
  drawTable,
  drawText,
  LEFT,
  listAddressLines,
  MIDDLE,
  RIGHT,
  type Company,
} from './documentParts';

const CMR_COLOR = '#a8202a';

function formatTomorrow(nowMs: number, locale: string): string {
  return new Date(nowMs + DAY_MS).toLocaleDateString(locale, {dateStyle: 'medium', timeZone: DEPOT.timeZone});
}

function drawLetterhead({name, address}: Company, title: string, color: string): string {
  return [
    drawText(LEFT, 96, name, {size: 28, weight: 700, color}),
    drawText(RIGHT, 96, title, {size: 22, anchor: 'end'}),
    drawRule(120, color),
    drawRule(1100),
    drawText(LEFT, 1124, `${name}, ${address}`, {size: 12}),
  ].join('');
}

export function drawInvoice(nowMs: number): string {
  const {paintFactory, hardwareStore, buildersMerchant} = COMPANIES;
  const date = formatTomorrow(nowMs, 'en-GB');
  return drawPhoto([
    drawLetterhead(paintFactory, 'Invoice 20418', '#0c6b63'),
    drawSection(LEFT, 176, 'Seller', listAddressLines(paintFactory)),
    drawBarcode(MIDDLE, 166, '20840184000175'),
    drawSection(LEFT, 304, 'Bill to', listAddressLines(hardwareStore)),
    drawSection(MIDDLE, 304, 'Ship to', listAddressLines(buildersMerchant)),
    drawSection(LEFT, 432, 'Pickup date', [`${date}, 08:00 - 10:00`]),
    drawSection(MIDDLE, 432, 'Delivery date', [`${date}, 10:00 - 14:00`]),
    drawTable(
      540,
      [LEFT, MIDDLE, 570, 680],
      [
        ['Description', 'Quantity', 'Price', 'Amount'],
        ['Alkyd primer, grey', '12 drums', '418.00', '5,016.00'],
        ['Top coat, traffic white', '16 drums', '532.50', '8,520.00'],
        ['Total EUR', '', '', '13,536.00'],
      ],
    ),
    drawLines(LEFT, 720, [
      'Gross weight: 6,400 kg',
      '',
      'UN 1263 Paint, 3, III, (D/E)',
      '',
      'Payable within 30 days. Thank you for your order.',
    ]),
  ]);
}

export function drawDeliveryNote(nowMs: number): string {
  const {dairy, coldStore} = COMPANIES;
  return drawPhoto([
    drawLetterhead(dairy, 'Lieferschein 7731', '#1d4f9c'),
    drawSection(LEFT, 190, 'Lieferanschrift', listAddressLines(coldStore)),
    drawSection(MIDDLE, 190, 'Absender', listAddressLines(dairy)),
    drawText(LEFT, 350, `Liefertermin: ${formatTomorrow(nowMs, 'de')} bis 11:00 Uhr`),
    drawTable(
      430,
      [LEFT, MIDDLE, 620],
      [
        ['Bezeichnung', 'Paletten', 'Bruttogewicht'],
        ['Frische Vollmilch', '8', '6120 kg'],
        ['Bergkäse am Stück', '3', '1740 kg'],
        ['Süßrahmbutter', '2', '1290 kg'],
        ['Summe', '13', '9150 kg'],
      ],
    ),
    drawBarcode(LEFT, 660, '20846240007737'),
    drawText(LEFT, 820, 'Die Ware ist durchgehend zu kühlen.'),
  ]);
}

function drawCmrBox(x: number, y: number, caption: string, lines: readonly string[]): string {
  const frame = `<rect x="${x - 12}" y="${y}" width="${MIDDLE - LEFT}" height="140" fill="none" stroke="${CMR_COLOR}" stroke-width="1.2"/>`;
  return frame + drawSection(x, y + 24, caption, lines, CMR_COLOR);
}

export function drawCmrNote(nowMs: number): string {
  const {machineFactory, metalWorks, brewery, distributionCenter} = COMPANIES;
  return drawPhoto([
    drawText(LEFT, 96, 'CMR', {size: 40, weight: 700, color: CMR_COLOR}),
    drawText(RIGHT, 92, 'International consignment note', {size: 20, color: CMR_COLOR, anchor: 'end'}),
    drawCmrBox(LEFT, 130, '1 Sender', listAddressLines(machineFactory)),
    drawCmrBox(MIDDLE, 130, '16 Carrier', listAddressLines(DEPOT)),
    drawCmrBox(LEFT, 270, '2 Consignee', listAddressLines(brewery)),
    drawCmrBox(MIDDLE, 270, '17 Successive carriers', []),
    drawCmrBox(LEFT, 410, '3 Place of delivery of the goods', listAddressLines(distributionCenter)),
    drawCmrBox(MIDDLE, 410, '4 Place and date of taking over', [
      ...listAddressLines(metalWorks),
      formatTomorrow(nowMs, 'de'),
    ]),
    drawTable(
      610,
      [LEFT, 240, 600],
      [
        ['7 Packages', '9 Nature of the goods', '11 Gross weight kg'],
        ['4 crates', 'Bottling line, conveyor sections', '3850'],
      ],
    ),
    drawCmrBox(LEFT, 960, '22 Signature and stamp of the sender', []),
    drawCmrBox(MIDDLE, 960, '23 Signature and stamp of the carrier', []),
  ]);
}

export function drawBlurredInvoice(nowMs: number): string {
  return drawInvoice(nowMs).replace(
    '<g ',
    '<filter id="blur"><feGaussianBlur stdDeviation="6"/></filter><g filter="url(#blur)" ',
  );
}
