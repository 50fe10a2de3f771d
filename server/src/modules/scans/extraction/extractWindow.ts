import {getItem} from '@domain/arrays';
import type {ScanField} from '@domain/scan';
import {splitSearchWords} from '@domain/searchText';
import type {OrderStopKind} from '@domain/stop';
import {DAY_MS, formatInstant} from '@domain/time';
import {detectLanguage, listPhrases, type Term} from '../vocabulary/vocabulary';
import {CERTAINTY, createField} from './confidence';
import {detectDateOrder, parseSchedule, type DateOrder, type Schedule} from './dates';
import {findLabel, getPhraseKey, listLabelledValues, startsWithLabel} from './labels';
import {isCmrNote} from './parties/headings';
import type {Section} from './parties/sections';
import {createSegment, listColumnSegments, listSegmentsRightOf, sliceSegment, type Segment} from './segments';

interface WindowFields {
  start: ScanField<string> | null;
  end: ScanField<string> | null;
}

interface WindowSource {
  lines: Segment[];
  certainty: number;
}

const UNTIL_KEYS = listPhrases('until').map(getPhraseKey);
const DATE_TERMS: Term[] = ['pickupDate', 'deliveryDate', 'supplyDate', 'detail'];

function joinText(lines: readonly Segment[]): string {
  return lines.map(line => line.text).join(' ');
}

/** Returns the date after a label of `term`, and the times if they are printed beside or below that date. */
function listLabelledLines(segments: readonly Segment[], term: Term, order: DateOrder): Segment[] {
  const [labelledDate] = listLabelledValues(
    segments,
    term,
    text => parseSchedule(text, order).dates[0] ?? null,
  );
  if (!labelledDate) return [];
  const {source} = labelledDate;
  const timeLine = [
    listSegmentsRightOf(segments, source)[0],
    listColumnSegments(segments, source, 'below', 2)[0],
  ].find(line => {
    if (!line || !(/^\d\d?[:h]/.test(line.text) || startsWithLabel(line, ['schedule', term]))) return false;
    const {dates, times} = parseSchedule(line.text, order);
    return dates.length === 0 && times.length > 0;
  });
  const dateLine = sliceSegment(source, 0, findLabel(source, DATE_TERMS)?.startIndex) ?? source;
  return timeLine ? [dateLine, timeLine] : [dateLine];
}

/** Returns the lines with a date or a time below a heading such as "Place of loading". */
function listSectionLines(segments: readonly Segment[], section: Section): Segment[] {
  const isCmr = isCmrNote(segments);
  return section.lines.filter(
    line =>
      startsWithLabel(line, ['schedule']) ||
      /^(\p{L}{2,3}[.,]* )?\d+[-./:]\d+([-./]\d|.*\d:\d)/u.test(line.text) ||
      (isCmr && /\d[-./]\d+[-./]\d/.test(line.text)),
  );
}

/** Returns each "Date:" or "Time:" that is printed to the right of a section, with its value. */
function listLinesBeside(segments: readonly Segment[], {lines}: Section): Segment[] {
  const keys = lines
    .flatMap(line => listSegmentsRightOf(segments, line).slice(0, 1))
    .filter(key => startsWithLabel(key, ['schedule']));
  return keys.flatMap(key => [key, ...listSegmentsRightOf(segments, key).slice(0, 1)]);
}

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
  return [
    {lines: listLabelledLines(segments, `${kind}Date`, order), certainty: CERTAINTY.labelled},
    ...siteSections.map(section => ({
      lines: listSectionLines(segments, section),
      certainty: CERTAINTY.labelled,
    })),
    ...(isTransportOrder ? siteSections : []).map(section => ({
      lines: listLinesBeside(segments, section),
      certainty: CERTAINTY.inferred,
    })),
    // The date of supply on an invoice is a tax date, which is usually the day of delivery.
    {
      lines: kind === 'delivery' ? listLabelledLines(segments, 'supplyDate', order) : [],
      certainty: CERTAINTY.ambiguous,
    },
  ];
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
  const source = listSources(segments, sections, kind, order).find(
    ({lines}) => parseSchedule(joinText(lines), order).dates.length > 0,
  );
  if (!source) return {start: null, end: null};

  const text = joinText(source.lines);
  const schedule = parseSchedule(text, order);
  const [start, end] = getBounds(
    schedule,
    splitSearchWords(text).some(word => UNTIL_KEYS.includes(word)),
  );
  const mayBeMonthFirst = !provenOrder && /\d\/\d/.test(text) && detectLanguage(pageText) === 'eng';
  const isAmbiguous = mayBeMonthFirst || !end || schedule.dates.length > 2 || schedule.times.length > 2;
  const numbers = createSegment(
    source.lines.flatMap(line => line.words).filter(word => /\d/.test(word.text)),
  );
  const createBound = (value: string | null) =>
    value === null
      ? null
      : createField(value, [numbers], isAmbiguous ? CERTAINTY.ambiguous : source.certainty);
  return {start: createBound(start), end: createBound(end)};
}
