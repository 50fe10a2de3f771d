import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import {countScannedItems} from '@domain/checklist';
import {getLanguageTag, type Locale} from '@domain/locale';
import type {Pod} from '@domain/pod';
import {createTranslator, type Translate} from '../../../translator';
import {COLORS, drawLabel, drawText, getColumn, REGULAR_FONT, TEXT_STYLES, type Box} from './drawing';
import {drawItems, drawPhotos, drawSignature, getItemsHeight} from './evidence';

interface PodPdfContent {
  pod: Pod;
  /** In the order of `pod.photoIds`; null for a photo that has not been uploaded yet. */
  photos: (Buffer | null)[];
  carrierName: string;
  driverName: string | null;
  locale: Locale;
}

// A4, in points.
const PAGE_WIDTH = 595.28;
const MARGIN = 44;
const HEADER_HEIGHT = 96;
const HANDOVER_Y = 290;
const ATTACHMENTS_Y = 452;
const FOOTER_Y = 806;
const PHOTO_SIDE_PX = 1000;

function getRow(y: number, height: number): Box {
  return {x: MARGIN, y, width: PAGE_WIDTH - 2 * MARGIN, height};
}

function getHalfRow(columnIndex: number, y: number, height: number): Box {
  return getColumn(getRow(y, height), columnIndex, 2, 24);
}

function drawDivider(document: PDFKit.PDFDocument, y: number): void {
  document.rect(MARGIN, y, PAGE_WIDTH - 2 * MARGIN, 0.75).fill(COLORS.border);
}

function formatLocation({location, hasLocationWarning}: Pod, translate: Translate): string {
  if (!location) return translate('pod.location.missing');
  const accuracy = translate('pod.location.accuracy', {meters: Math.ceil(location.accuracyM)});
  const position = `${location.lat.toFixed(5)}, ${location.lon.toFixed(5)} (${accuracy})`;
  return hasLocationWarning ? `${position} · ${translate('pod.location.imprecise')}` : position;
}

function drawConsignment(
  document: PDFKit.PDFDocument,
  {pod, driverName, locale}: PodPdfContent,
  translate: Translate,
): void {
  const {customer, pickupAddress, deliveryAddress, timeZone, weightKg} = pod.consignment;
  const languageTag = getLanguageTag(locale);
  const deliveryTime = new Date(pod.capturedAt).toLocaleString(languageTag, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  });
  const fields: [labelKey: string, value: string][] = [
    ['pod.pdf.customer', customer],
    ['pod.delivered', deliveryTime],
    ['pod.pdf.deliveryAddress', deliveryAddress],
    ['pod.pdf.pickupAddress', pickupAddress],
    ['pod.pdf.weight', translate('units.kilograms', {value: weightKg.toLocaleString(languageTag)})],
    ['pod.driver', driverName ?? '–'],
  ];
  fields.forEach(([labelKey, value], index) => {
    const rowIndex = Math.floor(index / 2);
    const box = drawLabel(
      document,
      translate(labelKey),
      getHalfRow(index % 2, HEADER_HEIGHT + 26 + rowIndex * 56, 52),
    );
    drawText(document, value, box, rowIndex === 0 ? TEXT_STYLES.heading : TEXT_STYLES.body);
  });
}

function drawHandover(document: PDFKit.PDFDocument, pod: Pod, translate: Translate): void {
  drawDivider(document, HANDOVER_Y - 10);
  const signatureBox = drawLabel(document, translate('pod.signature'), getHalfRow(0, HANDOVER_Y + 4, 135));
  drawSignature(document, pod.signaturePath, signatureBox, translate);
  const signerLabel = translate(pod.signaturePath ? 'pod.signedBy' : 'pod.receivedBy');
  drawText(
    document,
    pod.signerName || '–',
    drawLabel(document, signerLabel, getHalfRow(1, HANDOVER_Y + 4, 52)),
    TEXT_STYLES.heading,
  );
  const locationBox = drawLabel(document, translate('pod.pdf.location'), getHalfRow(1, HANDOVER_Y + 60, 52));
  drawText(document, formatLocation(pod, translate), locationBox, TEXT_STYLES.body);
}

/** Remarks, items and photos are optional, so each starts where the previous one ends. */
function drawAttachments(
  document: PDFKit.PDFDocument,
  pod: Pod,
  photos: PodPdfContent['photos'],
  translate: Translate,
): void {
  const {items} = pod.consignment;
  let y = ATTACHMENTS_Y;
  function addSection(label: string, height: number): Box {
    const box = {...drawLabel(document, label, getRow(y, 0)), height};
    y = box.y + height + 12;
    return box;
  }

  if (pod.remarks)
    drawText(document, pod.remarks, addSection(translate('pod.remarks'), 44), TEXT_STYLES.body);
  if (items.length > 0) {
    const progress = translate('checklist.progress', {
      scanned: countScannedItems(items),
      total: items.length,
    });
    drawItems(
      document,
      items,
      addSection(`${translate('checklist.title')} · ${progress}`, getItemsHeight(items.length)),
      translate,
    );
  }
  if (photos.length > 0)
    drawPhotos(document, photos, addSection(translate('pod.photos'), FOOTER_Y - y - 26), translate);
}

async function shrinkPhoto(photo: Buffer | null): Promise<Buffer | null> {
  return (
    photo &&
    sharp(photo).resize(PHOTO_SIDE_PX, PHOTO_SIDE_PX, {fit: 'inside', withoutEnlargement: true}).toBuffer()
  );
}

export async function renderPodPdf(content: PodPdfContent): Promise<Buffer> {
  const {pod, carrierName, locale} = content;
  const translate = createTranslator(locale);
  const photos = await Promise.all(content.photos.map(shrinkPhoto));
  const title = translate('pod.title');
  const document = new PdfDocument({
    size: 'A4',
    margin: 0,
    font: REGULAR_FONT,
    lang: locale,
    info: {Title: title, Author: carrierName},
  });

  document.rect(0, 0, PAGE_WIDTH, HEADER_HEIGHT).fill(COLORS.navy);
  drawText(document, title, getRow(26, 30), TEXT_STYLES.title);
  drawText(document, carrierName, getRow(58, 30), TEXT_STYLES.subtitle);
  drawConsignment(document, content, translate);
  drawHandover(document, pod, translate);
  drawAttachments(document, pod, photos, translate);
  drawText(
    document,
    translate('pod.pdf.footer', {reference: pod.id}),
    getRow(FOOTER_Y, 12),
    TEXT_STYLES.note,
  );

  document.end();
  return buffer(document);
}
