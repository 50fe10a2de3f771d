/** The self-contained map page. scripts/map-page/ writes the module that this file declares. */
export const MAP_PAGE_HTML: string;
