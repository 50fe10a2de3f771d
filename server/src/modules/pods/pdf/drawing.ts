import {getAppAssetPath} from '../../../appAssets';

/** In points, from the top left corner of the page. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface TextStyle {
  font: string;
  size: number;
  color: string;
}

// The standard PDF fonts lack Polish, Greek and Cyrillic letters.
export const REGULAR_FONT = getAppAssetPath('fonts', 'Roboto-Regular.ttf');
const BOLD_FONT = getAppAssetPath('fonts', 'Roboto-Bold.ttf');

export const COLORS = {
  navy: '#0F2A5C',
  text: '#14213A',
  secondary: '#586780',
  surface: '#F3F6FA',
  border: '#DCE3EC',
  success: '#0F7339',
};

export const TEXT_STYLES = {
  title: {font: BOLD_FONT, size: 24, color: 'white'},
  subtitle: {font: REGULAR_FONT, size: 12, color: '#BFCCE6'},
  label: {font: BOLD_FONT, size: 8.5, color: COLORS.secondary},
  heading: {font: BOLD_FONT, size: 13, color: COLORS.text},
  body: {font: REGULAR_FONT, size: 11, color: COLORS.text},
  small: {font: REGULAR_FONT, size: 9, color: COLORS.text},
  note: {font: REGULAR_FONT, size: 8, color: COLORS.secondary},
} satisfies Record<string, TextStyle>;

const MIN_FONT_SIZE = 6;
const LABEL_HEIGHT = 14;

/** Shrinks the text until it fits `box`, so that no text adds a page. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  {x, y, width, height}: Box,
  style: TextStyle,
): void {
  const paragraph = text.normalize('NFC').replace(/\s+/g, ' ');
  let {size} = style;
  document.font(style.font, size).fillColor(style.color);
  while (size > MIN_FONT_SIZE && document.heightOfString(paragraph, {width}) > height)
    document.fontSize(--size);
  document.text(paragraph, x, y, {width, height, ellipsis: true});
}

/** Draws `label` at the top of `box`, and returns the space below it. */
export function drawLabel(document: PDFKit.PDFDocument, label: string, box: Box): Box {
  drawText(document, label, {...box, height: LABEL_HEIGHT}, TEXT_STYLES.label);
  return {...box, y: box.y + LABEL_HEIGHT, height: box.height - LABEL_HEIGHT};
}

export function drawPanel(document: PDFKit.PDFDocument, {x, y, width, height}: Box): void {
  document.roundedRect(x, y, width, height, 8).fill(COLORS.surface);
}

/** Returns one of `columnCount` equal columns of `box`. */
export function getColumn(box: Box, columnIndex: number, columnCount: number, gap: number): Box {
  const width = (box.width - gap * (columnCount - 1)) / columnCount;
  return {...box, x: box.x + columnIndex * (width + gap), width};
}
