import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { PROFILE_REFUSALS, saveProfileContract } from '@domain/accounts/user';
import { COMMON_REFUSALS } from '@domain/refusal';

import { expectRefusal } from '../support/refusals';
import { createTestUser, createUniqueName, type TestUser } from '../support/testUsers';

function changeHandle(user: TestUser, handle: string) {
  return invokeCallable(user, saveProfileContract, { ...user, handle });
}

test('refuses a taken handle in any letter case', async () => {
  const [holder, user] = await Promise.all([createTestUser(), createTestUser()]);

  await expectRefusal(
    changeHandle(user, `@${holder.handle.toUpperCase()}`),
    PROFILE_REFUSALS.handleTaken,
  );
});

test('releases the previous handle', async () => {
  const [holder, user] = await Promise.all([createTestUser(), createTestUser()]);
  await changeHandle(holder, createUniqueName());

  await expect(changeHandle(user, holder.handle)).resolves.toMatchObject({ handle: holder.handle });
});

test('refuses the token of a deleted account', async () => {
  const user = await createTestUser();
  await createDevDependencies().auth.deleteUser(user.userId);

  await expectRefusal(changeHandle(user, createUniqueName()), COMMON_REFUSALS.signInRequired);
});
