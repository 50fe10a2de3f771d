import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {isFieldUncertain} from '@domain/scan';
import {scanSchema} from '../../src/modules/scans/schemas';
import {detectLanguage, LABEL_TERMS, listPhrases} from '../../src/modules/scans/vocabulary/vocabulary';
import {extractFromText, extractValues} from './layOutPage';

describe('time windows', () => {
  it.each([
    ['Delivery date: 2027-01-13', '2027-01-13T00:00', '2027-01-13T23:59'],
    ['Liefertermin: 13.01.27, 8.00 – 12.30 Uhr', '2027-01-13T08:00', '2027-01-13T12:30'],
    ['Liefertermin: 13.01.2027 8-12 Uhr', '2027-01-13T08:00', '2027-01-13T12:00'],
    ['Liefertermin: 13.01.2027 bis 11:00', null, '2027-01-13T11:00'],
    ['Liefertermin: 13.01.2027 ab 11:00', '2027-01-13T11:00', null],
    ['Liefertermin: 13.01.2027 22:00-04:00', '2027-01-13T22:00', '2027-01-14T04:00'],
    ['Lieferzeitraum      13.01.2027 bis 15.01.2027', '2027-01-13T00:00', '2027-01-15T23:59'],
    ['Liefertermin: 13.01. - 15.01.2027', '2027-01-13T00:00', '2027-01-15T23:59'],
    ['Delivery date: 13/01/2027 0900-1700', '2027-01-13T09:00', '2027-01-13T17:00'],
    ['Entladestelle\nDatum:     13.01.2027     07:00-09:00', '2027-01-13T07:00', '2027-01-13T09:00'],
    ['Date de livraison : 1er février 2027 de 8h00 à 12h', '2027-02-01T08:00', '2027-02-01T12:00'],
    ['Data dostawy\n13 stycznia 2027\nGodziny: 06:00-14:00', '2027-01-13T06:00', '2027-01-13T14:00'],
    ['Leverdatum: 20270113', '2027-01-13T00:00', '2027-01-13T23:59'],
    ['Data rozładunku:      13.01.2027 godz. 8-16', '2027-01-13T08:00', '2027-01-13T16:00'],
    ['Datum dodání: 13. 1. 2027', '2027-01-13T00:00', '2027-01-13T23:59'],
    ['Дата доставки: 13 січня 2027', '2027-01-13T00:00', '2027-01-13T23:59'],
    ['Delivery date: May 3, 2027 9am - 2:30 pm', '2027-05-03T09:00', '2027-05-03T14:30'],
    ['Issued 01/25/2027\nDelivery date: 02/03/2027', '2027-02-03T00:00', '2027-02-03T23:59'],
    [
      'Entladestelle\nKaiweg 8\n20457 Hamburg\nTermin: 13.01.2027 07:00-09:00',
      '2027-01-13T07:00',
      '2027-01-13T09:00',
    ],
    ['Delivery date: 31.02.2027', null, null],
    ['Invoice date: 13.01.2027', null, null],
    ['Lieferdatum:      Rechnungsdatum: 13.01.2027', null, null],
    ['Delivery date:\nInvoice date: 13.01.2027', null, null],
  ])('reads %j', (text, deliveryWindowStart, deliveryWindowEnd) => {
    expect(extractValues(text)).toMatchObject({deliveryWindowStart, deliveryWindowEnd});
  });

  it('keeps a pickup date and a delivery date on one line apart', () => {
    expect(extractValues('Pickup date: 13.01.2027 Delivery date: 14.01.2027')).toMatchObject({
      pickupWindowEnd: '2027-01-13T23:59',
      deliveryWindowStart: '2027-01-14T00:00',
    });
  });

  it('reads the dates beside the sites of a transport order', () => {
    const values = extractValues(`
      Ladestelle:       Hertzstraße 5       Termin:     13.01.2027
                        84601 Erlbruck      Uhrzeit:    08:00 - 10:00
      Entladestelle:    Kaiweg 8            Termin:     14.01.2027
                        20457 Hamburg       Uhrzeit:    06:00 - 14:00`);

    expect(values).toMatchObject({
      pickupWindowEnd: '2027-01-13T10:00',
      deliveryWindowStart: '2027-01-14T06:00',
    });
  });

  it.each([
    ['an English date could be month first', 'Your invoice\nDelivery date: 02/03/2027'],
    ['there are two delivery dates', 'Delivery date: 13.01.2027\nDelivery date: 15.01.2027'],
    ['its label has further words', 'Delivery date of the last order: 13.01.2027'],
  ])('marks a window as uncertain when %s', (_condition, text) => {
    expect(isFieldUncertain(extractFromText(text).deliveryWindowEnd)).toBe(true);
  });
});

describe('weight', () => {
  it.each([
    ['Gross weight: 6,400.50 kg', 6400.5],
    ['Bruttogewicht (kg): 6.400,50', 6400.5],
    ['Poids brut      6 400 kg', 6400],
    ['Waga: 6,4 t', 6400],
    ['Gross weight (t): 6.4', 6400],
    ['Net weight: 5900 kg\nGross weight: 6400 kg', 6400],
    ['Goods      Gross weight kg\nPaint      4000\nPrimer     2400', 6400],
    ['Goods      Gross weight kg\nPaint      4000\nPrimer     2400\nTotal      6400', 6400],
    ['Ladung: 12 Paletten, 6400 kg', 6400],
    ['Gross weight: 105,865 kg', 105.865],
    ['Goods      Gross weight kg\nPaint      8,650\nPrimer     97,215', 105.865],
    ['zul. Gesamtgewicht 40 t', null],
    ['Lime      24.150    kg      Price per 1000 kg', 24150],
    ['Gross weight (lbs): 6400', null],
    ['Sugar, bag of 25 kg', null],
  ])('reads %j as %s', (text, weightKg) => {
    expect(extractValues(text).weightKg).toBe(weightKg);
  });

  it('marks three digits after a single separator as uncertain', () => {
    expect(isFieldUncertain(extractFromText('Gross weight: 6.400 kg').weightKg)).toBe(true);
  });
});

describe('dangerous goods', () => {
  it.each([
    ['UN 1263 Paint, 3, III, (D/E)', '1263', '3', 'D'],
    ['UN1098 ALLYL ALCOHOL, 6.1 (3), I, (CID)', '1098', '6.1', 'C'],
    ['UN 1965 Hydrocarbon gas mixture,\nliquefied, n.o.s., 2.1, (B/D)', '1965', '2', 'B'],
    ['UN-Nr.: 1830\nKlasse: 8\nTunnelcode: E', '1830', '8', 'E'],
    ['UN No.      Class      Tunnel code\n1203        3          D/E', '1203', '3', 'D'],
    ['Oranges, Class 1, origin (E)', null, null, null],
  ])('reads %j', (text, unNumber, hazardClass, tunnelCode) => {
    expect(extractValues(text)).toMatchObject({unNumber, hazardClass, tunnelCode});
  });

  it('takes the strictest tunnel code of a mixed load', () => {
    expect(extractValues('UN 1263 Paint, 3, III, (D/E)\nUN 1978 Propane, 2.1, (B/D)').tunnelCode).toBe('B');
  });

  it('is uncertain however legible the text is', () => {
    const {unNumber, hazardClass, tunnelCode} = extractFromText('UN 1263 Paint, 3, III, (D/E)');

    expect([unNumber, hazardClass, tunnelCode].map(isFieldUncertain)).toEqual([true, true, true]);
  });
});

describe('barcodes', () => {
  it('omits payment and tax codes', () => {
    const decodedTexts = [
      'BCD\n002\n1\nSCT',
      'https://tax.example/verify?id=1',
      'SPD*1.0*ACC:CZ00',
      'PAL-0042',
    ];

    expect(extractValues('', decodedTexts).barcodes).toEqual(['PAL-0042']);
  });

  it('lists a code that is both decoded and printed once', () => {
    expect(extractValues('SSCC: 340123450000000017', ['00340123450000000017']).barcodes).toEqual([
      '00340123450000000017',
    ]);
  });

  it('reads a reference that is only printed', () => {
    expect(extractValues('Sendungsnummer: JD014600003').barcodes).toEqual(['JD014600003']);
  });
});

describe('language detection', () => {
  it.each([
    ['Rechnung Nummer 12 vom 4. Januar', 'deu'],
    ['Faktura Sprzedawca Nabywca', 'pol'],
    ['Invoice number 12 for your order', 'eng'],
    ['Expediteur Sender Destinataire Consignee', 'fra'],
    ['', 'eng'],
  ])('classifies %j as %s', (text, language) => {
    expect(detectLanguage(text)).toBe(language);
  });
});

it('returns valid fields for any arrangement of labels and values', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...LABEL_TERMS.flatMap(listPhrases)),
    fc.constantFrom(
      '20457 Hamburg',
      'Kaiweg 8,',
      '13.01.2027',
      '24:00',
      '0 kg',
      '9 t',
      'UN 1263',
      'CMR',
      '1',
      'GmbH',
    ),
    fc.constantFrom('\n', '\n', '     ', ':', ',', '•'),
    fc.string({unit: 'grapheme', maxLength: 6}),
  );

  fc.assert(
    fc.property(fc.array(fragment, {maxLength: 60, size: 'max'}), fragments => {
      expect(scanSchema.shape.fields.safeParse(extractFromText(fragments.join(' '))).error).toBeUndefined();
    }),
  );
});
