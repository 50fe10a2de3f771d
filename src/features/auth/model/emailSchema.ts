import {z} from 'zod';
import {MAX_EMAIL_LENGTH} from '@domain/account';

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .pipe(z.email({pattern: z.regexes.html5Email, error: 'email'}).max(MAX_EMAIL_LENGTH, 'email'));
