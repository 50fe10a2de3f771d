import {describe, expect, it} from 'vitest';
import {isFieldUncertain} from '@domain/scan';
import {extractFromText, extractValues} from './layOutPage';

describe('labelled addresses', () => {
  it.each([
    ['Ship from', 'Ship to'],
    ['Ladestelle', 'Lieferanschrift'],
    ['Miejsce załadunku', 'Adres dostawy'],
    ["Adresse d'enlèvement", 'Adresse de livraison'],
    ['Laadadres', 'Losadres'],
    ['Luogo di carico', 'Luogo di consegna'],
    ['Lugar de carga', 'Dirección de entrega'],
    ['Místo nakládky', 'Dodací adresa'],
    ['Loc de încărcare', 'Adresa de livrare'],
    ['Пункт навантаження', 'Адреса доставки'],
  ])('keeps the columns "%s" and "%s" apart', (pickupLabel, deliveryLabel) => {
    const values = extractValues(`
      ${deliveryLabel.padEnd(26)}${pickupLabel}
      Nowak Sp. z o.o.          Lacke GmbH
      ul. Polna 1               Hertzstraße 5
      61-001 Poznań             84601 Erlbruck`);

    expect(values).toMatchObject({
      pickupAddress: 'Hertzstraße 5, 84601 Erlbruck',
      deliveryAddress: 'ul. Polna 1, 61-001 Poznań',
    });
  });

  it.each([
    ['Zinnstraße 2', 'A-5801 Sankt Florach'],
    ['Havenweg 12', '3197 KA Rotterdam'],
    ['12, rue du Port', '69007 Lyon'],
    ['5 avenue Foch, CS 40012', '75116 Paris'],
    ['Via Roma, 23', '50100 Firenze (FI)'],
    ['Průmyslová 7', '102 00 Praha 10'],
    ['4 Dock Road', 'Liverpool L3 4BQ'],
    ['1242 Chemin Vert', '84340 Malaucène'],
    ['Průmyslová 7', 'Praha, 102 00'],
    ['Uferweg 40 - 42', '63571 Gelnhausen'],
    ['Calea Turzii 10', 'Cluj-Napoca'],
    ['Rua do Porto 45', 'Braga, 4700-300'],
    ['вул. Городоцька 15', 'м. Львів, 79007'],
  ])('reads the address "%s, %s"', (street, locality) => {
    const {deliveryAddress} = extractValues(`Ship to\nAlfa Trade\n${street}\n${locality}\nTel. 030 55512`);

    expect(deliveryAddress).toBe(`${street}, ${locality}`);
  });

  it('prefers the ship-to address to the billing address', () => {
    const {deliveryAddress} = extractFromText(`
      Bill to:
      Bau AG
      Ringstraße 1
      10115 Berlin

      Ship to:
      Bau AG
      Kaiweg 8
      20457 Hamburg`);

    expect(deliveryAddress).toEqual({value: 'Kaiweg 8, 20457 Hamburg', confidence: 0.96});
  });

  it.each([
    ['after its label', 'Entladestelle: Bau AG, Kaiweg 8, 20457 Hamburg'],
    [
      'beside its label',
      `
      Entladestelle      Bau AG
                         Kaiweg 8
                         20457 Hamburg`,
    ],
    [
      'in a table of keys and values',
      `
      Warenempfänger
      Nummer:            549910
      Name:              Bau AG
      Anschrift:         Kaiweg 8
                         20457 Hamburg
      Telefon:           040 55512`,
    ],
    ['below a label that ends a phrase', 'Address of the buyer\nBau AG\nKaiweg 8\n20457 Hamburg'],
    ['below a caption with a colon', 'Consignee: name, address\nBau AG\nKaiweg 8\n20457 Hamburg'],
    ['below a numbered label', 'Entladestelle 1\nBau AG\nKaiweg 8\n20457 Hamburg'],
    [
      'below a label without its linking word',
      'Dirección entrega\nBau AG\nKaiweg 8\n20457 Hamburg\nwww.bau.example',
    ],
    ['below a centred label', `${' '.repeat(20)}Empfänger\nBau AG\nKaiweg 8\n20457 Hamburg\nwww.bau.example`],
    ['without separators', 'Entladestelle: Bau AG Kaiweg 8 20457 Hamburg'],
    ['without spaces after its commas', 'Entladestelle:Bau AG,Kaiweg 8, 20457 Hamburg'],
    ['with a wide gap before the city', 'Entladestelle\nBau AG\nKaiweg 8\n20457     Hamburg'],
    ['below a misread label', 'Lieferanschritt~\nBau AG\nKaiweg 8\n20457 Hamburg'],
  ])('reads an address %s', (_layout, text) => {
    expect(extractValues(text)).toMatchObject({
      customer: 'Bau AG',
      deliveryAddress: 'Kaiweg 8, 20457 Hamburg',
    });
  });

  it('reads a city on the line after its postal code', () => {
    expect(extractValues('Ship to\nBau AG\nKaiweg 8\n20457\nHamburg').deliveryAddress).toBe(
      'Kaiweg 8, 20457, Hamburg',
    );
  });

  it.each([
    ['Herr\nKarl Bauer', 'Karl Bauer'],
    ['Studio 54', 'Studio 54'],
    ['Stavby Praha, spol. s r.o.', 'Stavby Praha, spol. s r.o.'],
  ])('reads the name %j as "%s"', (lines, name) => {
    expect(extractValues(`Buyer\n${lines}\nKaiweg 8\n20457 Hamburg`).customer).toBe(name);
  });

  it.each([
    ['its name may continue on the next line', 'Buyer\nNorddeutsche\nBaustoffe\nKaiweg 8\n20457 Hamburg'],
    ['the heading is that of a table column', 'Customer\n10442\nArticle\nE103184'],
  ])('marks the customer as uncertain when %s', (_condition, text) => {
    expect(isFieldUncertain(extractFromText(text).customer)).toBe(true);
  });

  it('restores the ß that the model of another language cannot read', () => {
    expect(extractValues('Adres dostawy: RingstraBe 1, 10115 Berlin').deliveryAddress).toBe(
      'Ringstraße 1, 10115 Berlin',
    );
  });

  it('takes the ordering party of a transport order as the customer', () => {
    const {customer} = extractValues(`
      Absender            Auftraggeber
      Lacke GmbH          Nord Logistik KG
      Hertzstraße 5       Kaiweg 8
      84601 Erlbruck      20457 Hamburg`);

    expect(customer).toBe('Nord Logistik KG');
  });

  it.each([
    ['a word of it was hard to read', 'Ship to\nBau AG\nKaiweg 8\n20457~ Hamburg'],
    [
      'two sites differ only in their street',
      'Ship to\nul. Polna 1\n61-001 Poznań\nShip to\nul. Leśna 1\n61-001 Poznań',
    ],
    [
      'the first of two sites is incomplete',
      'Ship to\nBau AG\nHafen\n20457 Hamburg\nShip to\nRingstraße 1\n10115 Berlin',
    ],
    ['it has no city', 'Ship to\nBau AG\nKaiweg 8\n20457'],
    ['there are two delivery sites', 'Ship to\nKaiweg 8\n20457 Hamburg\nShip to\nRingstraße 1\n10115 Berlin'],
    [
      'the ship-to address is illegible',
      'Bill to\nBau AG\nKaiweg 8\n20457 Hamburg\nShip to\nRimgstr~ 1O1l5~',
    ],
    [
      'another address has no legible label',
      'Bill to\nBau AG\nKaiweg 8\n20457 Hamburg\n\nBau AG\nRingstraße 1\n10115 Berlin',
    ],
  ])('marks the delivery address as uncertain when %s', (_condition, text) => {
    expect(isFieldUncertain(extractFromText(text).deliveryAddress)).toBe(true);
  });
});

describe('a letter without labels', () => {
  const LETTER = `
    Bau AG                            Customer number: 10442
    Kaiweg 8                          Invoice date: 04.01.2027
    20457 Hamburg




    Lacke GmbH • Hertzstraße 5 • 84601 Erlbruck`;

  it('goes from the issuer to the addressee', () => {
    expect(extractValues(LETTER)).toMatchObject({
      customer: 'Lacke GmbH',
      pickupAddress: 'Hertzstraße 5, 84601 Erlbruck',
      deliveryAddress: 'Kaiweg 8, 20457 Hamburg',
    });
  });

  it('does not take an item row for an address', () => {
    expect(extractValues('2 Stk.     12345     Schrauben').pickupAddress).toBeNull();
  });

  it('has only uncertain addresses', () => {
    const {pickupAddress, deliveryAddress} = extractFromText(LETTER);

    expect([pickupAddress, deliveryAddress].map(isFieldUncertain)).toEqual([true, true]);
  });
});

describe('a CMR note in a language without a vocabulary', () => {
  const CMR_NOTE = `
    CMR
    1 Feladó                    16 Fuvarozó
    Duna Kft.                   Gyors Kft.
    Ipar utca 4                 Fő utca 9
    9027 Győr                   1011 Budapest
    2 Átvevő
    Bau AG
    Ringstraße 1
    10115 Berlin
    3 Kiszolgáltatási hely
    Lager Nord, Hamburg
    4 Átvétel helye
    Győr - 2027-01-13
    5 Mellékelt okmányok`;

  it('takes the place of delivery from box 3', () => {
    expect(extractValues(CMR_NOTE).deliveryAddress).toBe('Lager Nord, Hamburg');
  });

  it("completes the town in box 4 with the sender's address in that town", () => {
    expect(extractValues(CMR_NOTE).pickupAddress).toBe('Ipar utca 4, 9027 Győr');
  });

  it('marks box 3 as uncertain, because some forms swap it with box 4', () => {
    const {deliveryAddress} = extractFromText(
      CMR_NOTE.replace('Nord, Hamburg', 'Nord, Kaiweg 8, 20457 Hamburg'),
    );

    expect(isFieldUncertain(deliveryAddress)).toBe(true);
  });

  it('takes the pickup date from box 4', () => {
    expect(extractValues(CMR_NOTE).pickupWindowStart).toBe('2027-01-13T00:00');
  });
});
