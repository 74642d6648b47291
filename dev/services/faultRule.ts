import { z } from 'zod';

export const faultRuleSchema = z.object({
  /** Selects requests by the start of their path, such as `/rap`. */
  pathPrefix: z.string(),
  /** Narrows the rule to requests whose URL or body contains this text. */
  match: z.string().default(''),
  delayMs: z.number().default(0),
  /** The canned response; omit it to delay the normal one. */
  response: z.object({ status: z.number(), body: z.string().default('') }).optional(),
});
export type FaultRule = z.input<typeof faultRuleSchema>;

/** Installs `rule` under `ruleId`, or removes that rule when `rule` is null. */
export async function setFaultRule(servicesUrl: string, ruleId: string, rule: FaultRule | null) {
  await fetch(`${servicesUrl}/faults/${ruleId}`, {
    method: rule ? 'PUT' : 'DELETE',
    headers: { 'content-type': 'application/json' },
    body: rule && JSON.stringify(rule),
  });
}
