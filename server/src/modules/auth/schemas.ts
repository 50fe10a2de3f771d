import {z} from 'zod';
import {MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH} from '@domain/account';
import {createTextSchema} from '../../http/schemas';
import {teamSchema} from '../teams/schemas';
import {userSchema} from '../users/schemas';

export const credentialsSchema = z.object({
  email: createTextSchema(MAX_EMAIL_LENGTH).toLowerCase().min(1),
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const sessionSchema = z
  .object({user: userSchema, team: z.union([teamSchema, z.null()])})
  .meta({id: 'Session'});

export const newSessionSchema = z
  .object({token: z.string(), ...sessionSchema.shape})
  .meta({id: 'NewSession'});

export type Credentials = z.output<typeof credentialsSchema>;
export type Session = z.output<typeof sessionSchema>;
export type NewSession = z.output<typeof newSessionSchema>;
