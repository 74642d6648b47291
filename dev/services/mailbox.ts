import { z } from 'zod';

const receivedMailSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });
export type ReceivedMail = z.infer<typeof receivedMailSchema>;

/** Returns every message that the fake SMTP server has received, oldest first. */
export async function listReceivedMail(servicesUrl: string): Promise<ReceivedMail[]> {
  const response = await fetch(`${servicesUrl}/mail`);
  return z.array(receivedMailSchema).parse(await response.json());
}
