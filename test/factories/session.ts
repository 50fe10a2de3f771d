import {randomUUID} from 'node:crypto';
import {TEST_NOW} from './time';

export function buildSession({user = {}, team = {}} = {}) {
  const teamId = team.id ?? randomUUID();
  return {
    token: randomUUID(),
    user: {
      id: randomUUID(),
      email: 'anna@example.com',
      displayName: 'Anna Berger',
      locale: 'en',
      teamId,
      role: 'owner',
      createdAt: TEST_NOW,
      ...user,
    },
    team: {
      id: teamId,
      name: 'Berger Transporte',
      trialEndsAt: '2027-02-11T07:00:00.000Z',
      subscriptionState: 'trial',
      fuelPrices: {diesel: 1.8, petrol: 1.85, electric: 0.45, lng: 1.4},
      ...team,
    },
  };
}
