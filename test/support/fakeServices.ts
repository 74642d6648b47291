import { randomUUID } from 'node:crypto';

import { readDevAddresses } from '@dev/addresses';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { setFaultRule, type FaultRule } from '@dev/services/faultRule';
import { listReceivedMail, type ReceivedMail } from '@dev/services/mailbox';
import type { FunctionDependencies } from '@functions/core/context';
import type { Environment } from '@functions/core/settings';

export async function listMailTo(email: string): Promise<ReceivedMail[]> {
  const messages = await listReceivedMail(readDevAddresses().servicesUrl);
  return messages.filter(message => message.to === email);
}

export async function readSignInCode(email: string): Promise<string> {
  const code = (await listMailTo(email)).at(-1)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
  return code;
}

/** Applies `rule` while `operation` runs. Tests share the services, so narrow it with `match`. */
export async function runWithFault<Result>(rule: FaultRule, operation: () => Promise<Result>) {
  const { servicesUrl } = readDevAddresses();
  const ruleId = randomUUID();
  await setFaultRule(servicesUrl, ruleId, rule);
  try {
    return await operation();
  } finally {
    await setFaultRule(servicesUrl, ruleId, null);
  }
}

/** Returns a dependency override that replaces `settings` in the functions' environment. */
export function overrideSettings(
  settings: Environment,
): Pick<FunctionDependencies, 'getEnvironment'> {
  return { getEnvironment: () => ({ ...createDevDependencies().getEnvironment(), ...settings }) };
}
