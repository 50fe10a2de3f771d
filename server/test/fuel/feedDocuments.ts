/** `children` are `prix` and `rupture` elements. */
export function buildFrenchXml(children, attributes = 'latitude="4342142.6" longitude="-59899.6"') {
  const xml = `<?xml version="1.0" encoding="ISO-8859-1"?>
    <pdv_liste><pdv id="1" ${attributes}><ville>Orléans</ville>${children}</pdv></pdv_liste>`;
  return Buffer.from(xml, 'latin1');
}

/** By default the feed is ten minutes older than `TEST_NOW`. */
export function buildSpanishFeed(stations, publishedAt = '12/01/2027 7:50:00') {
  const formatNumber = (value = '') => String(value).replace('.', ',');
  const entries = stations.map(({lat, lon, diesel, lng, saleType = 'P'}) => ({
    Latitud: formatNumber(lat),
    'Longitud (WGS84)': formatNumber(lon),
    'Precio Gasoleo A': formatNumber(diesel),
    'Precio Gasoleo B': '1,099',
    'Precio Gas Natural Licuado': formatNumber(lng),
    'Tipo Venta': saleType,
  }));
  return Buffer.from(JSON.stringify({Fecha: publishedAt, ListaEESSPrecio: entries}));
}

export function buildItalianStations(...rows) {
  const header = 'idImpianto|Gestore|Nome Impianto|Latitudine|Longitudine';
  return Buffer.from(['Estrazione del 2027-01-12', header, ...rows].join('\n'));
}

export function buildItalianPrices(...rows) {
  const header = 'idImpianto|descCarburante|prezzo|isSelf|dtComu';
  return Buffer.from(['Estrazione del 2027-01-12', header, ...rows].join('\n'));
}
