import {z} from 'zod';
import {normalizeCode, validateName} from '@domain/accountRules';
import {createRefinement} from '@domain/validation';

export const nameFormSchema = z.object({name: z.string().trim()}).superRefine(createRefinement(validateName));

export const existingPasswordSchema = z.string().min(1, 'required');

export function createCodeSchema(length: number, issueCode: string) {
  return z
    .string()
    .overwrite(normalizeCode)
    .refine(code => code.length === length, {error: issueCode, params: {length}});
}
