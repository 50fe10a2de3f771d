import {hasNumericDate} from '../dates';
import {findLabel, getTextAfterLabel, startsWithLabel} from '../labels';
import {
  createSegment,
  getLineGap,
  isSameRow,
  listColumnSegments,
  listSegmentsRightOf,
  takeWhile,
  type Segment,
} from '../segments';
import {isCmrNote, listHeadings, SITE_ROLES, type Heading} from './headings';
import {parseParty, type Party} from './parseParty';

/** A heading and the lines that it introduces. */
export interface Section extends Party {
  heading: Heading;
  lines: Segment[];
}

interface Layout {
  segments: readonly Segment[];
  headings: readonly Heading[];
  isCmr: boolean;
}

const MAX_LINE_GAP = 5;
const MAX_LINE_COUNT = 10;
const MAX_CAPTION_LINE_GAP = 0.9;
/** As in "Customer: K1042" and "From: 08:00". The lines below such a heading are unrelated to it. */
const NUMERIC_VALUE = /^[A-Z-]*\d\P{L}*$/u;

function isHeading({headings}: Layout, segment: Segment): boolean {
  return headings.some(heading => heading.segment === segment);
}

function listLinesBelow(layout: Layout, origin: Segment): Segment[] {
  const column = listColumnSegments(layout.segments, origin, 'below', MAX_LINE_GAP);
  return takeWhile(column, segment => !isHeading(layout, segment)).slice(0, MAX_LINE_COUNT);
}

/** A form repeats its captions in other languages, closely below and in print that is no larger. */
function listLinesBelowCaption(layout: Layout, {segment: caption, role}: Heading): Segment[] {
  const column = listColumnSegments(layout.segments, caption, 'below', MAX_LINE_GAP);
  const translations = takeWhile(
    column,
    (line, index) =>
      layout.headings.some(heading => heading.segment === line && heading.role === role) ||
      (layout.isCmr &&
        line.textHeight <= caption.textHeight &&
        getLineGap(column[index - 1] ?? caption, line) < MAX_CAPTION_LINE_GAP),
  );
  return takeWhile(column.slice(translations.length), line => !isHeading(layout, line)).slice(
    0,
    MAX_LINE_COUNT,
  );
}

/** Returns the next segment of the row, unless it lies under another heading. */
function findNeighbor(layout: Layout, heading: Heading, line: Segment): Segment | undefined {
  const nextHeading = listSegmentsRightOf(layout.segments, heading.segment).find(segment =>
    isHeading(layout, segment),
  );
  return listSegmentsRightOf(layout.segments, line).find(
    ({right}) => right < (nextHeading?.left ?? Infinity),
  );
}

function isKeyCell(segment: Segment): boolean {
  const label = findLabel(segment, ['addressPart', 'schedule', 'detail']);
  return label?.startIndex === 0 && !getTextAfterLabel(segment, label);
}

/** In a table of keys and values, joins each key to its value and adds the value's continuation lines. */
function joinTableValues(layout: Layout, heading: Heading, lines: readonly Segment[]): Segment[] {
  const hasKey = (segment: Segment) =>
    lines.some(line => line.left < segment.left && isSameRow(line, segment) && startsWithLabel(line));
  const joinedLines = lines
    .filter(line => !hasKey(line))
    .flatMap(line => {
      const neighbor = findNeighbor(layout, heading, line);
      if (!isKeyCell(line))
        return layout.isCmr && neighbor && startsWithLabel(neighbor, ['schedule'])
          ? [line, neighbor]
          : [line];
      if (!neighbor) return [];
      if (!startsWithLabel(line, ['addressPart'])) return [createSegment([...line.words, ...neighbor.words])];
      return [neighbor, ...takeWhile(listLinesBelow(layout, neighbor), segment => !hasKey(segment))];
    });
  return [...new Set(joinedLines)];
}

function readSection(layout: Layout, heading: Heading): Section {
  const {segment, inlineValue} = heading;
  const column = listLinesBelowCaption(layout, heading);
  const nextHeading = listColumnSegments(layout.segments, segment, 'below', Infinity).find(
    line => line.top > (column[0] ?? segment).top && isHeading(layout, line),
  );
  function createSection(candidateLines: Segment[]): Section {
    const lines = candidateLines.filter(line => line.bottom < (nextHeading?.top ?? Infinity));
    return {heading, lines, ...parseParty(lines)};
  }

  const linesBelow = joinTableValues(layout, heading, column);
  if (inlineValue) {
    const isSiteDate = SITE_ROLES.includes(heading.role) && hasNumericDate(inlineValue.text);
    return createSection(
      NUMERIC_VALUE.test(inlineValue.text) && !isSiteDate ? [] : [inlineValue, ...linesBelow],
    );
  }

  const sectionBelow = createSection(linesBelow);
  const neighbor = findNeighbor(layout, heading, segment);
  if (sectionBelow.hasWholeAddress || layout.isCmr || !neighbor) return sectionBelow;
  const nextKey = listColumnSegments(layout.segments, segment, 'below', Infinity).find(
    ({text}) => !/\d/.test(text),
  );
  const continuationLines = listLinesBelow(layout, neighbor).filter(
    line => line.bottom < (nextKey?.top ?? Infinity),
  );
  const sectionBeside = createSection([neighbor, ...continuationLines, ...linesBelow]);
  const isOnlyAddress = sectionBeside.addressParts.length > 0 && sectionBelow.addressParts.length === 0;
  return sectionBeside.hasWholeAddress || isOnlyAddress ? sectionBeside : sectionBelow;
}

export function listSections(segments: readonly Segment[]): Section[] {
  const layout = {segments, headings: listHeadings(segments), isCmr: isCmrNote(segments)};
  return layout.headings.map(heading => readSection(layout, heading));
}
