import type { Refusal } from '@domain/refusal';

export async function expectRefusal(call: Promise<unknown>, expected: Refusal): Promise<void> {
  await expect(call).rejects.toMatchObject({ details: { reason: expected.reason } });
}
