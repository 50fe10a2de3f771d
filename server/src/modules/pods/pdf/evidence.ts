import {formatBarcode} from '@domain/barcode';
import type {ChecklistItem} from '@domain/checklist';
import {SIGNATURE_HEIGHT, SIGNATURE_STROKE_WIDTH, SIGNATURE_WIDTH} from '@domain/signature';
import type {Translate} from '../../../translator';
import {COLORS, drawPanel, drawText, getColumn, TEXT_STYLES, type Box} from './drawing';

const ITEM_COLUMN_COUNT = 3;
const MAX_ITEM_ROW_COUNT = 6;
const ITEM_ROW_HEIGHT = 16;
const PHOTO_GAP = 8;

function drawPlaceholder(document: PDFKit.PDFDocument, text: string, box: Box): void {
  drawPanel(document, box);
  drawText(
    document,
    text,
    {x: box.x + 10, y: box.y + 10, width: box.width - 20, height: box.height - 20},
    TEXT_STYLES.note,
  );
}

export function drawSignature(
  document: PDFKit.PDFDocument,
  signaturePath: string | null,
  box: Box,
  translate: Translate,
): void {
  if (signaturePath === null) return drawPlaceholder(document, translate('pod.noSignature'), box);
  drawPanel(document, box);
  document
    .save()
    .translate(box.x, box.y)
    .scale(Math.min(box.width / SIGNATURE_WIDTH, box.height / SIGNATURE_HEIGHT));
  document.rect(0, 0, SIGNATURE_WIDTH, SIGNATURE_HEIGHT).clip();
  document
    .lineWidth(SIGNATURE_STROKE_WIDTH)
    .lineCap('round')
    .lineJoin('round')
    .path(signaturePath)
    .stroke(COLORS.text);
  document.restore();
}

export function getItemsHeight(itemCount: number): number {
  return Math.min(MAX_ITEM_ROW_COUNT, Math.ceil(itemCount / ITEM_COLUMN_COUNT)) * ITEM_ROW_HEIGHT;
}

function drawItem(document: PDFKit.PDFDocument, item: ChecklistItem, box: Box): void {
  document.save().translate(box.x, box.y).lineWidth(1).circle(5, 5.5, 4.5);
  if (item.scannedAt) document.fill(COLORS.success).path('M2.8 5.6L4.4 7.2L7.2 4').stroke('white');
  else document.stroke(COLORS.secondary);
  document.restore();
  drawText(
    document,
    formatBarcode(item.barcode),
    {...box, x: box.x + 15, width: box.width - 15},
    TEXT_STYLES.small,
  );
}

/** Unscanned items come first, because a long list is cut off. */
export function drawItems(
  document: PDFKit.PDFDocument,
  items: readonly ChecklistItem[],
  box: Box,
  translate: Translate,
): void {
  const getCell = (index: number): Box => ({
    ...getColumn(box, index % ITEM_COLUMN_COUNT, ITEM_COLUMN_COUNT, 8),
    y: box.y + Math.floor(index / ITEM_COLUMN_COUNT) * ITEM_ROW_HEIGHT,
    height: ITEM_ROW_HEIGHT,
  });
  const cellCount = ITEM_COLUMN_COUNT * MAX_ITEM_ROW_COUNT;
  const shownCount = items.length > cellCount ? cellCount - 1 : items.length;

  items
    .toSorted((first, second) => Number(first.scannedAt !== null) - Number(second.scannedAt !== null))
    .slice(0, shownCount)
    .forEach((item, index) => drawItem(document, item, getCell(index)));
  if (shownCount < items.length)
    drawText(
      document,
      translate('pod.pdf.moreItems', {number: items.length - shownCount}),
      getCell(shownCount),
      TEXT_STYLES.small,
    );
}

/** A null photo has not been uploaded yet. */
export function drawPhotos(
  document: PDFKit.PDFDocument,
  photos: readonly (Buffer | null)[],
  box: Box,
  translate: Translate,
): void {
  photos.forEach((photo, index) => {
    const column = getColumn(box, index, Math.max(photos.length, 3), PHOTO_GAP);
    const height = Math.min(column.height, (column.width * 4) / 3);
    if (photo) document.image(photo, column.x, column.y, {fit: [column.width, height]});
    else drawPlaceholder(document, translate('pod.photoPending'), {...column, height});
  });
}
