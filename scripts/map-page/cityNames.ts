// GeoNames has English or outdated names for these cities. Road signs and the map's tiles use the local ones.

// prettier-ignore
const LATIN_NAMES: Record<string, string> = {
  'Århus': 'Aarhus', 'Belgrade': 'Beograd', 'Bielsko-Biala': 'Bielsko-Biała', 'Brussels': 'Bruxelles\nBrussel',
  'Bucharest': 'București', 'Cadiz': 'Cádiz', 'Chisinau': 'Chișinău', 'Copenhagen': 'København', 'Florence': 'Firenze',
  'Genoa': 'Genova', 'Istanbul': 'İstanbul', 'Lisbon': 'Lisboa', 'Milan': 'Milano', 'Moscow': 'Moskva',
  'Munich': 'München', 'Naples': 'Napoli', 'Pilsen': 'Plzeň', 'Prague': 'Praha', 'Pristina': 'Prishtinë',
  'Riga': 'Rīga', 'Rome': 'Roma', 'Saint Petersburg': 'Sankt-Peterburg', 'The Hague': 'Den Haag', 'Tirana': 'Tiranë',
  'Turin': 'Torino', 'Vatican City': 'Città del Vaticano', 'Vienna': 'Wien', 'Warsaw': 'Warszawa',
};

/** Each has its transliteration on a second line, as on the signs. */
// prettier-ignore
const NON_LATIN_NAMES: Record<string, string> = {
  'Athens': 'Αθήνα\nAthina', 'Irákleion': 'Ηράκλειο\nIrakleio', 'Lárisa': 'Λάρισα\nLarisa', 'Pátra': 'Πάτρα\nPatra',
  'Piraeus': 'Πειραιάς\nPeiraias', 'Thessaloníki': 'Θεσσαλονίκη\nThessaloniki',
  'Limassol': 'Λεμεσός\nLemesos', 'Nicosia': 'Λευκωσία\nLefkosia',
  'Burgas': 'Бургас\nBurgas', 'Pleven': 'Плевен\nPleven', 'Plovdiv': 'Пловдив\nPlovdiv', 'Ruse': 'Русе\nRuse',
  'Sofia': 'София\nSofia', 'Stara Zagora': 'Стара Загора\nStara Zagora', 'Varna': 'Варна\nVarna',
  'Dnipro': 'Дніпро\nDnipro', 'Kharkiv': 'Харків\nKharkiv', 'Kyiv': 'Київ\nKyiv', 'Lviv': 'Львів\nLviv',
  'Odessa': 'Одеса\nOdesa', 'Uzhgorod': 'Ужгород\nUzhhorod', 'Zaporizhia': 'Запоріжжя\nZaporizhzhia',
};

export function getLocalCityName(geoNamesName: string): string {
  return LATIN_NAMES[geoNamesName] ?? NON_LATIN_NAMES[geoNamesName] ?? geoNamesName;
}
