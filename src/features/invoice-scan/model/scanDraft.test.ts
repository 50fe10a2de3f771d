import {buildScan, buildScanField} from '@test/factories/scan';
import {createScanDraft, listHighlightedFields} from './scanDraft';

describe('createScanDraft', () => {
  const fields = {deliveryWindowEnd: buildScanField('2027-01-13T10:00')};

  it("reads a window in the time zone of its address, not the phone's", () => {
    expect(createScanDraft(buildScan({fields}), 'Europe/Helsinki').delivery.windowEnd).toBe(
      '2027-01-13T09:00:00.000Z',
    );
  });

  it('gives an unmatched address its text and no coordinates', () => {
    const scan = buildScan({fields, places: {delivery: null}});

    expect(createScanDraft(scan, 'Europe/Helsinki').delivery).toEqual({
      address: scan.fields.deliveryAddress.value,
      timeZone: 'Europe/Helsinki',
      windowStart: null,
      windowEnd: '2027-01-13T08:00:00.000Z',
    });
  });
});

describe('listHighlightedFields', () => {
  it.each([
    [0.89, true],
    [0.9, false],
  ])('at confidence %s, highlighting is %s', (confidence, isHighlighted) => {
    const scan = buildScan({fields: {weightKg: buildScanField(6400, confidence)}});

    expect(listHighlightedFields(scan).includes('weightKg')).toBe(isHighlighted);
  });

  it('highlights hazmat fields at any confidence', () => {
    const scan = buildScan({fields: {unNumber: buildScanField('1263', 1)}});

    expect(listHighlightedFields(scan)).toEqual(['hazardClass', 'unNumber', 'tunnelCode']);
  });

  it('highlights a required field that was not found', () => {
    expect(listHighlightedFields(buildScan({fields: {customer: null}}))).toContain('customer');
  });

  it('highlights a legible address without a match', () => {
    expect(listHighlightedFields(buildScan({places: {pickup: null}}))).toContain('pickup.address');
  });
});
