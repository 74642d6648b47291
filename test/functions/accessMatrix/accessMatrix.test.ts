import { CALLABLE_DEFINITIONS, invokeCallable, type Caller } from '@dev/functions/invokeCallable';
import type { CallableContract } from '@domain/callable';
import { COMMON_REFUSALS } from '@domain/refusal';
import { RefusalError } from '@functions/core/RefusalError';

import { ROLES, type Role } from '../../support/accessRoles';
import { expectRefusal } from '../../support/refusals';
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

async function listAllowedRoles(accessCase: AccessCase, scenario: Scenario, ownerInput: unknown) {
  const allowedRoles: Role[] = [];
  // In sequence with the owner last, so a deletion cannot be the reason for another denial.
  for (const role of ROLES) {
    const user = scenario[role];
    const caller =
      role === 'signedOut' ? null : { ...user, isEmailVerified: role !== 'unverified' };
    const input: unknown = accessCase.hasInputPerCaller
      ? await accessCase.buildInput(scenario, user)
      : ownerInput;
    if (await isAllowed(accessCase, caller, input)) allowedRoles.push(role);
  }
  return allowedRoles;
}

function isProfileRequired(contract: CallableContract): Promise<boolean> {
  return invokeCallable({ userId: 'deleted-account' }, contract, null).then(
    () => false,
    (error: unknown) =>
      error instanceof RefusalError && error.refusal === COMMON_REFUSALS.profileRequired,
  );
}

async function prepareScenario({ invalidates }: AccessCase): Promise<Scenario> {
  if (!invalidates) return sharedScenario;
  return invalidates === 'users' ? createScenario() : createScenario(sharedScenario);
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
  const acceptingNames = [];

  for (const { name, contract } of CALLABLE_DEFINITIONS) {
    if (!(await isProfileRequired(contract))) acceptingNames.push(name);
  }

  expect(acceptingNames.sort()).toEqual([
    'deleteAccount',
    'requestSignInCode',
    'saveProfile',
    'verifySignInCode',
  ]);
});

describe.each(ACCESS_CASES)('$title', accessCase => {
  const { contract, allowedRoles: expectedRoles } = accessCase;
  let scenario: Scenario;
  let ownerInput: unknown;

  beforeAll(async () => {
    scenario = await prepareScenario(accessCase);
    ownerInput = await accessCase.buildInput(scenario, scenario.owner);
  });

  test('has an input schema that rejects each malformed or oversized value', () => {
    const acceptedFaults = listInvalidInputs(ownerInput)
      .filter(({ input }) => contract.input.safeParse(input).success)
      .map(({ description }) => description);

    expect(acceptedFaults).toEqual([]);
  });

  test('refuses an input that its schema rejects', async () => {
    await expectRefusal(
      invokeCallable(sharedScenario.owner, contract, ['text']),
      COMMON_REFUSALS.invalidInput,
    );
  });

  test(`is allowed only for ${expectedRoles.join(', ')}`, async () => {
    expect(await listAllowedRoles(accessCase, scenario, ownerInput)).toEqual(expectedRoles);
  });
});
