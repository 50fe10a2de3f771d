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
import {isCmrNote, listHeadings, type Heading} from './headings';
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

/** In a table of keys and values, joins each key to its value and adds the value's continuation lines. */
function joinTableValues(layout: Layout, heading: Heading, lines: readonly Segment[]): Segment[] {
  const nextHeading = listSegmentsRightOf(layout.segments, heading.segment).find(segment =>
    isHeading(layout, segment),
  );
  return lines.flatMap(line => {
    const label = findLabel(line, ['addressPart', 'schedule', 'detail']);
    const [value] = listSegmentsRightOf(layout.segments, line);
    if (lines.some(key => key.left < line.left && isSameRow(key, line) && startsWithLabel(key))) return [];
    if (label?.startIndex !== 0 || getTextAfterLabel(line, label)) return [line];
    if (!value || value.right > (nextHeading?.left ?? Infinity)) return [];
    if (!label.terms.includes('addressPart')) return [createSegment([...line.words, ...value.words])];

    const hasKey = (segment: Segment) => lines.some(key => key !== segment && isSameRow(key, segment));
    return [value, ...takeWhile(listLinesBelow(layout, value), segment => !hasKey(segment))];
  });
}

function readSection(layout: Layout, heading: Heading): Section {
  const {segment, inlineValue} = heading;
  const createSection = (lines: Segment[]) => ({heading, lines, ...parseParty(lines)});
  const linesBelow = [...new Set(joinTableValues(layout, heading, listLinesBelowCaption(layout, heading)))];
  // "Customer: 1042" states a number, and the lines below it are unrelated.
  if (inlineValue)
    return createSection(
      /^\S*\d\S*$/.test(inlineValue.text) && !/\d[./-]\d+[./-]\d/.test(inlineValue.text)
        ? []
        : [inlineValue, ...linesBelow],
    );

  const sectionBelow = createSection(linesBelow);
  const [neighbor] = listSegmentsRightOf(layout.segments, segment);
  if (sectionBelow.addressParts.length > 0 || layout.isCmr || !neighbor || isHeading(layout, neighbor))
    return sectionBelow;
  const sectionBeside = createSection([neighbor, ...listLinesBelow(layout, neighbor)]);
  return sectionBeside.addressParts.length > 0 ? sectionBeside : sectionBelow;
}

export function listSections(segments: readonly Segment[]): Section[] {
  const layout = {segments, headings: listHeadings(segments), isCmr: isCmrNote(segments)};
  return layout.headings.map(heading => readSection(layout, heading));
}
