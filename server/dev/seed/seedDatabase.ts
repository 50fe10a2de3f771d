import type {Dependencies} from '../../src/dependencies';
import {seedAccounts} from './accounts';
import {seedScenarios} from './seedScenarios';
import {seedVehicles} from './vehicles';

export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  await seedAccounts(dependencies);
  await seedVehicles(dependencies);
  await seedScenarios(dependencies);
}
