import cyrillicMedium from '@fontsource/roboto/files/roboto-cyrillic-500-normal.woff2';
import cyrillicBold from '@fontsource/roboto/files/roboto-cyrillic-700-normal.woff2';
import greekMedium from '@fontsource/roboto/files/roboto-greek-500-normal.woff2';
import greekBold from '@fontsource/roboto/files/roboto-greek-700-normal.woff2';
import latinMedium from '@fontsource/roboto/files/roboto-latin-500-normal.woff2';
import latinBold from '@fontsource/roboto/files/roboto-latin-700-normal.woff2';
import latinExtendedMedium from '@fontsource/roboto/files/roboto-latin-ext-500-normal.woff2';
import latinExtendedBold from '@fontsource/roboto/files/roboto-latin-ext-700-normal.woff2';

export const MEDIUM_FONT = 'Roboto Medium';
export const BOLD_FONT = 'Roboto Bold';

const SUBSETS = [
  {medium: latinMedium, bold: latinBold, ranges: ['U+0-FF', 'U+131', 'U+152-153', 'U+2000-20AC']},
  {
    medium: latinExtendedMedium,
    bold: latinExtendedBold,
    ranges: ['U+100-130', 'U+132-151', 'U+154-2FF', 'U+1E00-1EFF'],
  },
  {medium: greekMedium, bold: greekBold, ranges: ['U+370-3FF']},
  {medium: cyrillicMedium, bold: cyrillicBold, ranges: ['U+400-4FF']},
];

export const FONT_FACES = {
  [MEDIUM_FONT]: SUBSETS.map(({medium, ranges}) => ({url: medium, 'unicode-range': ranges})),
  [BOLD_FONT]: SUBSETS.map(({bold, ranges}) => ({url: bold, 'unicode-range': ranges})),
};

/** Makes Roboto available to the markers and the attribution. */
export function registerDocumentFonts(): void {
  for (const {medium, bold, ranges} of SUBSETS) {
    const unicodeRange = ranges.join();
    document.fonts.add(new FontFace('Roboto', `url(${medium})`, {weight: '500', unicodeRange}));
    document.fonts.add(new FontFace('Roboto', `url(${bold})`, {weight: '700', unicodeRange}));
  }
}
