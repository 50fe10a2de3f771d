import fc from 'fast-check';
import {findFreeShiftY, hasOverlap, shiftBox} from './labelLayout';

const buildBox = (left, top) => ({left, top, right: left + 70, bottom: top + 28});

it('does not move a label that overlaps no other', () => {
  expect(findFreeShiftY(buildBox(0, 0), [buildBox(80, 0)])).toBe(0);
});

it('moves a label to the nearer side of the one that it overlaps', () => {
  expect(findFreeShiftY(buildBox(0, 0), [buildBox(30, 20)])).toBe(-12);
});

it('finds a free position among any labels', () => {
  const box = fc.tuple(fc.nat(100), fc.nat(100)).map(([left, top]) => buildBox(left, top));
  fc.assert(
    fc.property(box, fc.array(box), (label, occupiedBoxes) => {
      const movedLabel = shiftBox(label, findFreeShiftY(label, occupiedBoxes));

      expect(occupiedBoxes.filter(occupiedBox => hasOverlap(movedLabel, occupiedBox))).toEqual([]);
    }),
  );
});
