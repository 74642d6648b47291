import { createTestUser, createUniqueName, type TestUser } from '../support/testUsers';

/** Creates a user whose name, handle and region all have the maximum length. */
export function createLongNamedUser(firstName = 'Maximiliana'): Promise<TestUser> {
  return createTestUser({
    displayName: `${firstName} Wolfeschlegelsteinhausen-Bergerdorff of Longacre Farm`.slice(0, 60),
    handle: `meadow_${createUniqueName()}`,
    region: 'Unincorporated Upper Matanuska-Susitna Borough, Alaska, U.S.',
  });
}
