import {z} from 'zod';
import {SUBSCRIPTION_STATES} from '@domain/account';
import {validateFuelPrices} from '@domain/accountRules';
import type {FuelPrices} from '@domain/cost';
import {createRefinement} from '@domain/validation';
import {idSchema, instantSchema} from '../../http/schemas';
import {userSchema} from '../users/schemas';

const fuelPricesSchema = z.object({
  diesel: z.number(),
  petrol: z.number(),
  electric: z.number(),
  lng: z.number(),
}) satisfies z.ZodType<FuelPrices>;

export const fuelPricesBodySchema = fuelPricesSchema.superRefine(createRefinement(validateFuelPrices));

export const inviteSchema = z.object({inviteCode: z.string()}).meta({id: 'Invite'});

export const teamSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    trialEndsAt: instantSchema,
    subscriptionState: z.enum(SUBSCRIPTION_STATES),
    fuelPrices: fuelPricesSchema,
  })
  .meta({id: 'Team'});

export type Team = z.output<typeof teamSchema>;

export const teamMemberSchema = userSchema
  .pick({id: true, email: true, displayName: true, role: true})
  .meta({id: 'TeamMember'});

export type TeamMember = z.output<typeof teamMemberSchema>;
