import {z} from 'zod';
import {SUBSCRIPTION_STATES} from '@domain/account';
import {FUEL_PRICE_RANGE_EUR, validateFuelPrices} from '@domain/accountRules';
import type {FuelPrices} from '@domain/cost';
import {createRefinement} from '@domain/validation';
import {describeRange, idSchema, instantSchema} from '../../http/schemas';
import {userSchema} from '../users/schemas';

const priceSchema = describeRange(z.number(), FUEL_PRICE_RANGE_EUR);

const fuelPricesSchema = z.object({
  diesel: priceSchema,
  petrol: priceSchema,
  electric: priceSchema,
  lng: priceSchema,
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
