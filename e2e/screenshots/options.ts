import {z} from 'zod';

const environment = z
  .object({
    LOCALE: z.string().length(2).default('en'),
    WINDOW_SIZE: z
      .string()
      .regex(/^\d+x\d+$/)
      .default('390x844'),
    TEXT_PERCENT: z.coerce.number().min(100).max(200).default(100),
    THEME: z.enum(['light', 'dark']).optional(),
  })
  .parse(process.env);

const {LOCALE, WINDOW_SIZE, TEXT_PERCENT, THEME} = environment;
const [width, height] = WINDOW_SIZE.split('x').map(Number);

export const OPTIONS = {
  locale: LOCALE,
  viewport: {width, height},
  textScale: TEXT_PERCENT / 100,
  themes: THEME ? [THEME] : ['light', 'dark'],
  outputDirectory: `screenshots/${LOCALE}-${WINDOW_SIZE}-${TEXT_PERCENT}`,
};
