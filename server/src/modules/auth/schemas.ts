import {z} from 'zod';
import {MAX_EMAIL_LENGTH} from '@domain/account';
import {validateName, validatePassword} from '@domain/accountRules';
import {EMAIL_CODE_LENGTH, EMAIL_CODE_PURPOSES} from '@domain/emailCode';
import {createRefinement} from '@domain/validation';
import {createTextSchema} from '../../http/schemas';
import {teamSchema} from '../teams/schemas';
import {codeSchema, localeSchema, nameSchema, passwordSchema, userSchema} from '../users/schemas';

const emailSchema = createTextSchema(MAX_EMAIL_LENGTH).toLowerCase().min(1);

export const credentialsSchema = z.object({email: emailSchema, password: passwordSchema});

export const emailCodeRequestSchema = z.object({
  // The pattern admits one address, without a line break or a display name.
  email: emailSchema.regex(z.regexes.html5Email),
  purpose: z.enum(EMAIL_CODE_PURPOSES),
  locale: localeSchema,
});

export const emailLinkQuerySchema = emailCodeRequestSchema.extend({
  code: z.string().length(EMAIL_CODE_LENGTH).regex(/^\d+$/),
});

export const emailCodeSchema = z.object({email: emailSchema, code: codeSchema});

export const passwordResetSchema = emailCodeSchema
  .extend({password: passwordSchema})
  .superRefine(createRefinement(validatePassword));

export const signUpSchema = emailCodeSchema
  .extend({name: nameSchema, password: passwordSchema, locale: localeSchema})
  .superRefine(createRefinement(validateName))
  .superRefine(createRefinement(validatePassword));

export const sessionSchema = z
  .object({user: userSchema, team: z.union([teamSchema, z.null()])})
  .meta({id: 'Session'});

export const newSessionSchema = z
  .object({token: z.string(), ...sessionSchema.shape})
  .meta({id: 'NewSession'});

export type Credentials = z.output<typeof credentialsSchema>;
export type Session = z.output<typeof sessionSchema>;
export type NewSession = z.output<typeof newSessionSchema>;
export type EmailCodeRequest = z.output<typeof emailCodeRequestSchema>;
export type PasswordReset = z.output<typeof passwordResetSchema>;
export type SignUp = z.output<typeof signUpSchema>;
