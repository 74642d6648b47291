import { createAccount } from '../functions/createAccount';
import { createDevDependencies } from '../functions/createDevDependencies';
import { seedAdvice } from './seedAdvice';
import { seedCommunity } from './seedCommunity';
import { seedFields } from './seedFields';
import { seedJournal } from './seedJournal';
import { seedPoints } from './seedPoints';
import { seedSightings } from './seedSightings';
import { seedSnapshots } from './seedSnapshots';
import { SEED_PASSWORD, SEED_USERS } from './seedUsers';

/** Fills an empty database with sample data by calling the production functions. */
export async function seedDatabase({ isAccountsOnly = false } = {}): Promise<void> {
  const { firestore } = createDevDependencies();
  if (!(await firestore.collection('users').limit(1).get()).empty) return;

  await Promise.all(Object.values(SEED_USERS).map(user => createAccount(user, SEED_PASSWORD)));
  if (isAccountsOnly) return;

  await seedFields();
  await seedSnapshots();
  await seedCommunity();
  await seedJournal();
  await seedSightings();
  await seedAdvice();
  await seedPoints();
}
