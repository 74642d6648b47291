import { CALLABLE_DEFINITIONS, invokeCallable, type Caller } from '@dev/functions/invokeCallable';
import type { CallableContract } from '@domain/callable';
import { COMMON_REFUSALS, type Refusal } from '@domain/refusal';
import { RefusalError } from '@functions/core/RefusalError';

import { ROLES, type Role } from '../../support/accessRoles';
import { createScenario, type AccessCase, type Scenario } from './accessCase';
import { ACCOUNT_CASES } from './accountCases';
import { CONTENT_CASES } from './contentCases';
import { FIELD_CASES } from './fieldCases';
import { listInvalidInputs } from './invalidInputs';

const ACCESS_CASES = [...ACCOUNT_CASES, ...FIELD_CASES, ...CONTENT_CASES].map(accessCase => ({
  ...accessCase,
  title: [accessCase.contract.name, accessCase.variant].join(' ').trim(),
}));
const DENIAL_STATUSES = ['unauthenticated', 'permission-denied'];

let sharedScenario: Scenario;

/** Any failure other than a denial is thrown, so a broken request cannot count as either outcome. */
async function isAllowed(accessCase: AccessCase, caller: Caller | null, input: unknown) {
  const { contract, denial, overrides } = accessCase;
  try {
    const output = await invokeCallable(caller, contract, input, overrides);
    return accessCase.isGranted?.(output) ?? true;
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    if (DENIAL_STATUSES.includes(error.refusal.status) || error.refusal === denial) return false;
    throw error;
  }
}

async function listAllowedRoles(accessCase: AccessCase, scenario: Scenario): Promise<Role[]> {
  const allowedRoles: Role[] = [];
  let input: unknown = await accessCase.buildInput(scenario, scenario.owner);
  // In sequence with the owner last, so a deletion cannot be the reason for another denial.
  for (const role of ROLES) {
    const user = scenario[role];
    const caller =
      role === 'signedOut' ? null : { ...user, isEmailVerified: role !== 'unverified' };
    if (accessCase.hasInputPerCaller) input = await accessCase.buildInput(scenario, user);
    if (await isAllowed(accessCase, caller, input)) allowedRoles.push(role);
  }
  return allowedRoles;
}

function isRefusedWith(
  refusal: Refusal,
  caller: Caller,
  contract: CallableContract,
  input: unknown,
) {
  return invokeCallable(caller, contract, input).then(
    () => false,
    (error: unknown) => error instanceof RefusalError && error.refusal === refusal,
  );
}

beforeAll(async () => {
  sharedScenario = await createScenario();
});

test('every callable has a case', () => {
  const missingNames = CALLABLE_DEFINITIONS.map(({ name }) => name).filter(
    name => !ACCESS_CASES.some(({ contract }) => contract.name === name),
  );

  expect(missingNames).toEqual([]);
});

test('only the account callables accept a token without a profile', async () => {
  const caller = { userId: 'deleted-account' };
  const acceptingNames = [];

  for (const { name, contract } of CALLABLE_DEFINITIONS) {
    const isRefused = await isRefusedWith(COMMON_REFUSALS.profileRequired, caller, contract, null);
    if (!isRefused) acceptingNames.push(name);
  }

  expect(acceptingNames.sort()).toEqual([
    'deleteAccount',
    'requestSignInCode',
    'saveProfile',
    'verifySignInCode',
  ]);
});

describe.each(ACCESS_CASES)('$title', accessCase => {
  const { contract, allowedRoles: expectedRoles, isDestructive } = accessCase;

  test(`is allowed only for ${expectedRoles.join(', ')}`, async () => {
    const scenario = isDestructive ? await createScenario() : sharedScenario;

    expect(await listAllowedRoles(accessCase, scenario)).toEqual(expectedRoles);
  });

  test('refuses each malformed or oversized value', async () => {
    const { owner } = sharedScenario;
    const validInput: unknown = await accessCase.buildInput(sharedScenario, owner);
    const acceptedFaults: string[] = [];

    await Promise.all(
      listInvalidInputs(validInput).map(async ({ description, input }) => {
        const isRefused = await isRefusedWith(COMMON_REFUSALS.invalidInput, owner, contract, input);
        if (!isRefused) acceptedFaults.push(description);
      }),
    );

    expect(acceptedFaults).toEqual([]);
  });
});
