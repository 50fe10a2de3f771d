import fc from 'fast-check';
import {DONE, REFUSED} from '@test/factories/mutation';
import {buildOrder} from '@test/factories/order';
import {buildRoute} from '@test/factories/route';
import {applyStopEvent} from './stopEvent';
import {formatInstant} from './time';

const {stops} = buildRoute({orders: [buildOrder()]});
const [pickup, delivery] = stops;
const ARRIVED = {type: 'arrived'};

const addTimes = reports => reports.map(([stop, event], index) => [stop.id, event, formatInstant(index)]);
const applyReports = reports =>
  reports.reduce((current, report) => applyStopEvent(current, ...report), stops);

it('keeps the times, the reason and the note on the stop', () => {
  const [, failedDelivery] = applyReports(
    addTimes([
      [delivery, ARRIVED],
      [delivery, REFUSED],
    ]),
  );

  expect(failedDelivery).toMatchObject({
    status: 'failed',
    arrivedAt: formatInstant(0),
    finishedAt: formatInstant(1),
    failReason: 'refused',
    failNote: REFUSED.note,
  });
});

it('fails the delivery of a failed pickup', () => {
  expect(applyReports(addTimes([[pickup, REFUSED]]))[1]).toMatchObject({
    status: 'failed',
    failReason: 'pickup_failed',
  });
});

it('keeps a stop done after a later failure', () => {
  expect(
    applyReports(
      addTimes([
        [delivery, DONE],
        [delivery, REFUSED],
      ]),
    )[1].status,
  ).toBe('done');
});

it('gives the same stops for any order and repetition of the events', () => {
  const report = fc.tuple(fc.constantFrom(pickup, delivery), fc.constantFrom(ARRIVED, DONE, REFUSED));
  const permutations = fc
    .array(report, {maxLength: 6})
    .map(addTimes)
    .chain(reports =>
      fc.tuple(
        fc.constant(reports),
        fc.shuffledSubarray([...reports, ...reports], {minLength: 2 * reports.length}),
      ),
    );

  fc.assert(
    fc.property(permutations, ([reports, shuffledReports]) => {
      expect(applyReports(shuffledReports)).toEqual(applyReports(reports));
    }),
    {numRuns: 500},
  );
});
