import {z} from 'zod';
import {ROLES} from '@domain/account';
import {LOCALES} from '@domain/locale';
import {idSchema, instantSchema} from '../../http/schemas';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    locale: z.enum(LOCALES),
    teamId: idSchema.nullable(),
    role: z.enum(ROLES),
    createdAt: instantSchema,
  })
  .meta({id: 'User'});

export type User = z.output<typeof userSchema>;
