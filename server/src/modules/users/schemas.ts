import {z} from 'zod';
import {MAX_PASSWORD_LENGTH, ROLES} from '@domain/account';
import {MAX_NAME_LENGTH, normalizeCode, validateName} from '@domain/accountRules';
import {LOCALES} from '@domain/locale';
import {createRefinement} from '@domain/validation';
import {createTextSchema, idSchema, instantSchema} from '../../http/schemas';

const MAX_CODE_TEXT_LENGTH = 32;

export const localeSchema = z.enum(LOCALES);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const nameBodySchema = z.object({name: nameSchema}).superRefine(createRefinement(validateName));
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const codeSchema = createTextSchema(MAX_CODE_TEXT_LENGTH).overwrite(normalizeCode);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    locale: localeSchema,
    teamId: idSchema.nullable(),
    role: z.enum(ROLES),
    createdAt: instantSchema,
  })
  .meta({id: 'User'});

export type User = z.output<typeof userSchema>;
