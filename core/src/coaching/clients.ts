import { z } from 'zod';
import { emailField, patientSchema } from '../accounts';
import { dateField, nameField } from '../common';

export const RECENT_BESTS_DAYS = 14;
/** Longer, because pain is often why a patient has gone quiet. */
export const RECENT_PAIN_DAYS = 28;

const clientSchema = patientSchema.extend({
  /** Until they have, their coach may correct their e-mail. */
  hasSignedIn: z.boolean(),
  /** False until they have signed in and been through Onboarding. */
  onboarded: z.boolean(),
  /** The latest thing that they logged themselves. A wearable's readings do not count. */
  lastActivity: z
    .object({ kind: z.enum(['workout', 'food', 'measurement']), date: dateField })
    .nullable(),
  /** How many of their recent sets were personal bests. */
  recentBests: z.int(),
  /** Their latest recent workout that hurt. */
  pain: z.object({ date: dateField, note: z.string().nullable() }).nullable(),
});
export type Client = z.infer<typeof clientSchema>;

export const clientsReplySchema = z.object({ clients: z.array(clientSchema) });
export type ClientsReply = z.infer<typeof clientsReplySchema>;

export const invitationSchema = z.object({ displayName: nameField, email: emailField });
export type InvitationRequest = z.infer<typeof invitationSchema>;

export const emailChangeSchema = z.object({ email: emailField });

export const invitedReplySchema = z.object({
  patient: patientSchema,
  /** The account works whether or not the e-mail went out. */
  mail: z.enum(['sent', 'failed', 'notSetUp']),
});
export type InvitedReply = z.infer<typeof invitedReplySchema>;

const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Those whose name or e-mail holds every word typed, whatever its case and accents. */
export function searchClients(query: string, clients: readonly Client[]): Client[] {
  const words = folded(query).split(/\s+/);
  return clients.filter(({ displayName, email }) => {
    const text = folded(`${displayName} ${email}`);
    return words.every(word => text.includes(word));
  });
}
