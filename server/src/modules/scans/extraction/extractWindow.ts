import {getItem} from '@domain/arrays';
import type {ScanField} from '@domain/scan';
import {splitSearchWords} from '@domain/searchText';
import type {OrderStopKind} from '@domain/stop';
import {DAY_MS, formatInstant} from '@domain/time';
import {detectLanguage, listPhrases, type Term} from '../vocabulary/vocabulary';
import {CERTAINTY, createField} from './confidence';
import {detectDateOrder, hasNumericDate, parseSchedule, type DateOrder, type Schedule} from './dates';
import {findLabel, getPhraseKey, listLabelledValues, startsWithLabel} from './labels';
import {isCmrNote} from './parties/headings';
import type {Section} from './parties/sections';
import {
  createSegment,
  joinText,
  listColumnSegments,
  listSegmentsRightOf,
  sliceSegment,
  type Segment,
} from './segments';

interface WindowFields {
  start: ScanField<string> | null;
  end: ScanField<string> | null;
}

interface WindowSource {
  windows: Segment[][];
  certainty: number;
}

const UNTIL_KEYS = listPhrases('until').map(getPhraseKey);
/** A weekday or a preposition may precede it. */
const LEADING_DATE_OR_TIME =
  /^(\p{L}{2,9}[.,]* |\p{L}{2,3}: )?(\d+[-./]\d+[-./]\d|\d\d?[:h]\d\d|\d{4} ?- ?\d{4}$|\d\d?\.? \p{L}{3,}\.? 20\d\d)/u;
/** Further words can change the meaning of a label, as in "Delivery date of the last order:". */
const LABEL_CONTINUATION = /^\p{Ll}[^\d/(]*:/u;
const TIME_TERMS: Term[] = ['schedule', 'pickupDate', 'deliveryDate'];
const DATE_TERMS: Term[] = ['pickupDate', 'deliveryDate', 'supplyDate', 'detail'];

/** Adds the times that are printed beside or below a date without any. */
function appendTimeLine(segments: readonly Segment[], lines: Segment[], order: DateOrder): Segment[] {
  if (parseSchedule(joinText(lines), order).times.length > 0) return lines;
  const timeLine = lines
    .flatMap(line => [
      listSegmentsRightOf(segments, line)[0],
      listColumnSegments(segments, line, 'below', 2)[0],
    ])
    .find(line => {
      if (!line || !(LEADING_DATE_OR_TIME.test(line.text) || startsWithLabel(line, TIME_TERMS))) return false;
      const {dates, times} = parseSchedule(line.text, order);
      return dates.length === 0 && times.length > 0;
    });
  return timeLine ? [...lines, timeLine] : lines;
}

/** Returns the lines with a date or a time at a heading such as "Place of loading". */
function listSectionLines(segments: readonly Segment[], {heading, lines}: Section): Segment[] {
  const isCmr = isCmrNote(segments);
  return [...(heading.inlineValue ? [] : [heading.segment]), ...lines].filter(
    line =>
      startsWithLabel(line, ['schedule']) ||
      LEADING_DATE_OR_TIME.test(line.text) ||
      ((isCmr || line === heading.segment) && hasNumericDate(line.text)),
  );
}

/** Returns the dates and times in the rows of a section, between it and the next section of those rows. */
function listLinesBeside(
  segments: readonly Segment[],
  sections: readonly Section[],
  section: Section,
): Segment[] {
  const {top, left, textHeight} = section.heading.segment;
  const bottom = Math.max(section.heading.segment.bottom, ...section.lines.map(line => line.bottom));
  const neighbors = segments.filter(
    segment => segment.left > left && segment.top > top - textHeight && segment.bottom < bottom + textHeight,
  );
  const otherHeadings = neighbors.filter(segment =>
    sections.some(({heading}) => heading.segment === segment),
  );
  const right = Math.min(...otherHeadings.map(heading => heading.left - textHeight));
  return neighbors.filter(
    segment =>
      segment.left < right &&
      (startsWithLabel(segment, ['schedule']) || LEADING_DATE_OR_TIME.test(segment.text)),
  );
}

/** Returns the ways to find a window in order of precedence, each with the lines of every window that it finds. */
function listSources(
  segments: readonly Segment[],
  sections: readonly Section[],
  kind: OrderStopKind,
  order: DateOrder,
): WindowSource[] {
  const siteRole = kind === 'pickup' ? 'shipFrom' : 'shipTo';
  const siteSections = sections.filter(({heading}) => heading.role === siteRole);
  // On an invoice, the date beside the ship-to address is the date of issue.
  const isTransportOrder = sections.some(({heading}) => heading.role === 'shipFrom');
  const listLabelledWindows = (term: Term) =>
    listLabelledValues(segments, term, text => parseSchedule(text, order).dates[0] ?? null).map(
      ({source}) => [sliceSegment(source, 0, findLabel(source, DATE_TERMS)?.startIndex) ?? source],
    );
  const sources = [
    {windows: listLabelledWindows(`${kind}Date`), certainty: CERTAINTY.labelled},
    {
      windows: siteSections.map(section => listSectionLines(segments, section)),
      certainty: isTransportOrder
        ? Math.min(...siteSections.map(({heading}) => heading.certainty))
        : CERTAINTY.ambiguous,
    },
    {
      windows: isTransportOrder
        ? siteSections.map(section => listLinesBeside(segments, sections, section))
        : [],
      certainty: CERTAINTY.inferred,
    },
    // The date of supply on an invoice is a tax date, which is usually the day of delivery.
    {windows: kind === 'delivery' ? listLabelledWindows('supplyDate') : [], certainty: CERTAINTY.ambiguous},
  ];
  const hasDate = (lines: Segment[]) => parseSchedule(joinText(lines), order).dates.length > 0;
  return sources.map(({windows, certainty}) => ({
    windows: windows.filter(hasDate).map(lines => appendTimeLine(segments, lines, order)),
    certainty,
  }));
}

function getNextDate(date: string): string {
  return formatInstant(Date.parse(date) + DAY_MS).slice(0, 10);
}

/** A date without times is the whole day. A single time is a deadline or the start of an open window. */
function getBounds({dates, times}: Schedule, isDeadline: boolean): [string | null, string | null] {
  const firstDate = getItem(dates, 0);
  const [firstTime = '00:00', lastTime = '23:59'] = times;
  const start = `${firstDate}T${firstTime}`;
  if (dates.length === 1 && times.length === 1) return isDeadline ? [null, start] : [start, null];

  const lastDate = dates[1] ?? (lastTime <= firstTime ? getNextDate(firstDate) : firstDate);
  const hasStart = !isDeadline || dates.length + times.length > 1;
  return [hasStart ? start : null, `${lastDate}T${lastTime}`];
}

export function extractWindow(
  segments: readonly Segment[],
  sections: readonly Section[],
  kind: OrderStopKind,
): WindowFields {
  const pageText = joinText(segments);
  const provenOrder = detectDateOrder(pageText);
  const order = provenOrder ?? 'dayFirst';
  const source = listSources(segments, sections, kind, order).find(({windows}) => windows.length > 0);
  if (!source) return {start: null, end: null};

  const lines = getItem(source.windows, 0);
  const text = joinText(lines);
  const schedule = parseSchedule(text, order);
  const [start, end] = getBounds(
    schedule,
    splitSearchWords(text).some(word => UNTIL_KEYS.includes(word)),
  );
  const mayBeMonthFirst = !provenOrder && /\d\/\d/.test(text) && detectLanguage(pageText) === 'eng';
  const isAmbiguous =
    mayBeMonthFirst ||
    LABEL_CONTINUATION.test(text) ||
    !end ||
    schedule.dates.length > 2 ||
    schedule.times.length > 2;
  const isUnanimous = source.windows.every(
    other => parseSchedule(joinText(other), order).dates[0] === schedule.dates[0],
  );
  const certainty = Math.min(
    source.certainty,
    isAmbiguous ? CERTAINTY.ambiguous : 1,
    isUnanimous ? 1 : CERTAINTY.conflicting,
  );
  const numbers = createSegment(lines.flatMap(line => line.words).filter(word => /\d/.test(word.text)));
  const createBound = (value: string | null) =>
    value === null ? null : createField(value, [numbers], certainty);
  return {start: createBound(start), end: createBound(end)};
}
