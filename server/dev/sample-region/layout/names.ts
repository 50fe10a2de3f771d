function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

function combineWords(stems: string, suffixes: string): string[] {
  return splitWords(suffixes).flatMap(suffix => splitWords(stems).map(stem => stem + suffix));
}

// The lengths of these two lists are coprime, so stepping through both yields each combination once.
export const VILLAGE_STEMS = splitWords(`
  Adlers Amers Anzel Bernolds Birnen Dachs Dietl Ebrach Eglers Engl Ettl Frauners Gaisen Gerl Gumpers Hasl Heimers
  Hiltl Irlen Jettl Kagers Kolmen Lautl Leuters Mangs Nussen Ostl Otzen Pfaffl Ramsl Rebers Rottl Sigl Staudl Taubers
  Utzl Vogls Walchs Wolfl Zeilers Aichl Brandl Dobl Edlers Fuchsl Grubers Hirtl Kienl Lochners Moarl Riedl Saulers
  Weidl`);
export const VILLAGE_SUFFIXES = splitWords(
  'bach berg brunn dorf ham hausen hofen kirchen kofen lohe moos reut stetten wang',
);

export const DISTRICT_NAMES = splitWords(
  'Lindenau Sonnfeld Mühlfeld Gartenstadt Hochfeld Auwiesen Weinleite',
);

export const MAIN_STREET_NAMES = combineWords(
  'Haupt Salz Post Markt Land Kloster Schloss Brücken Zoll Burg Spital Römer Kaiser Residenz Bahnhof Europa',
  'straße',
);

export const INDUSTRIAL_STREET_NAMES = combineWords(
  `Industrie Gewerbe Werk Lager Fabrik Kontor Speicher Fracht Gießerei Ziegelei Kepler Ohm Hertz Volta Edison
   Gutenberg Röntgen Liebig Bunsen Watt Ampere Faraday Gauß Newton Planck Curie Meitner Kopernikus Celsius
   Kelvin Pascal Nobel Zeppelin Lilienthal Handwerker Kran Waagen Stahl Kupfer Zinn`,
  'straße',
);

const STREET_STEMS = `
  Ahorn Akazien Birken Buchen Eichen Eiben Erlen Eschen Fichten Föhren Kastanien Kiefern Lärchen Linden Pappel
  Tannen Ulmen Weiden Holunder Flieder Schlehen Wacholder Ginster Hasel Kirsch Quitten Rosen Tulpen Nelken Lilien
  Astern Dahlien Enzian Veilchen Primel Mohn Klee Lavendel Amsel Drossel Finken Lerchen Meisen Schwalben Falken
  Bussard Reiher Storchen Specht Fasanen Kranich Eulen Hirsch Reh Fuchs Dachs Biber Hasen Marder Garten Wiesen Feld
  Wald Berg Tal Hang Höhen Quellen Brunnen Weiher Bach Moos Heide Flur Acker Sonnen Stern Mond Morgen Abend Schul
  Kirch Kapellen Pfarr Mühl Turm Tor Schmied Weber Färber Gerber Bäcker Fischer Jäger Schäfer Wagner Sattler Hafner
  Seiler Binder Brauer Goethe Schiller Lessing Heine Uhland Mörike Stifter Fontane Herder Kleist Rilke Mozart Haydn
  Schubert Bruckner Brahms Händel Beethoven Dürer Holbein Spitzweg Kant Humboldt Hopfen Gersten Roggen Flachs`;

export const RESIDENTIAL_STREET_NAMES = combineWords(STREET_STEMS, 'straße weg');
export const AVENUE_NAMES = combineWords(STREET_STEMS, 'allee');
export const ALLEY_NAMES = combineWords(STREET_STEMS, 'gasse');

/** For a town that has more streets than one of the other lists has names. */
export const RESERVE_STREET_NAMES = combineWords(STREET_STEMS, 'anger leite');
