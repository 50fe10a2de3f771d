import {splitSearchWords} from '@domain/searchText';

const createWordSet = (text: string) => new Set(splitSearchWords(text));

/** Street types that Germanic and Finnic languages join to the name. */
export const STREET_SUFFIXES = createWordSet(`
  straße str gasse weg platz pl allee damm ring ufer chaussee steig pfad
  straat steenweg stwg laan plein gracht kade gade vej gatan gata vägen veien katu tie
`);

/** Words for "street" in countries whose maps omit them from the name. */
export const IMPLIED_STREET_TYPES = createWordSet('ul ulica ulice улица вул вулиця οδός οδ');

export const STREET_TYPES = new Set([
  ...STREET_SUFFIXES,
  ...IMPLIED_STREET_TYPES,
  ...createWordSet(`
    street road rd avenue ave av lane ln drive square sq way
    rue boulevard bd bld blvd chemin ch impasse imp place quai route rte cours chée
    via viale vle piazza pza pzza piazzale pzle corso cso vicolo largo strada
    calle cl avenida avda plaza paseo camino carretera ctra carrer avinguda passeig pg
    rua praça travessa estrada
    aleja aleje al plac osiedle os náměstí nám námestie třída tř cesta trg
    utca út útja tér körút krt bulevardul bdul calea șoseaua șos piața aleea
    gatvė prospektas pr iela bulvāris tänav tn maantee mnt
    булевард бул площад проспект просп провулок пров площа λεωφόρος λεωφ πλατεία
  `),
]);

export const LEGAL_FORMS = createWordSet(`
  gmbh mbh ag kg ohg ug gbr co se ltd plc llc inc sa sas sarl srl spa sl bv nv sp zoo sro spol kft zrt
  doo ab as aps oy uab sia lda оод еоод тов
`);

export const HOUSE_NUMBER_SUFFIXES = createWordSet('bis ter quater');

/** Parts of a site or a building, as in "Werkstraße 5, Tor 3". */
export const UNIT_WORDS = createWordSet(`
  tor halle rampe haus gebäude geb stiege top gate dock unit hall building door bâtiment bât porte poort hal
  brama hala lok lokal nave puerta capannone kapu vrata
  flat floor apt bus bte int interno scala m bl sc et ap вх ет ап кв
`);

/** Articles, prepositions, titles, and the words for "number" and "town". */
const FILLER_WORDS = createWordSet(`
  am an auf bei im in zum zur der die das dem den des von vom und the of and
  de du la le les et sur del della dei di da do dos el los las van het
  sankt saint sainte st ste san santa św świętego świętej sv doktor doktora dr professor prof
  general generała gen księdza ks
  faubourg fbg nr no num čp гр
`);

/** Returns whether people commonly omit or abbreviate the normalised `word`. */
export function isGenericWord(word: string): boolean {
  return /^[a-z]$/.test(word) || STREET_TYPES.has(word) || FILLER_WORDS.has(word) || LEGAL_FORMS.has(word);
}
