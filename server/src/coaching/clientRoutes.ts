import {
  clientsReplySchema,
  emailChangeSchema,
  invitationSchema,
  invitedReplySchema,
} from '@coachfit/core';
import {
  changeEmail,
  EmailTaken,
  inviteMember,
  removeMember,
  type Invitation,
} from '../auth/enrolment';
import type { Context } from '../context';
import { patientParams } from '../http/access';
import type { Api } from '../http/api';
import { readClients } from './clientList';

/** One answer for every other account, so that a coach learns nothing about whose it is. */
const EMAIL_TAKEN =
  'That e-mail cannot be used. If it is spelt right, ask whoever runs your program.';

function hideWhose(error: unknown): never {
  throw error instanceof EmailTaken ? new EmailTaken(EMAIL_TAKEN) : error;
}

export function clientRoutes(api: Api, context: Context): void {
  async function invite(invitation: Invitation) {
    const { member, mail } = await inviteMember(context, invitation).catch(hideWhose);
    return { patient: member, mail };
  }

  api.get(
    '/clients',
    { config: { access: 'coach' }, schema: { response: { 200: clientsReplySchema } } },
    async ({ member }) => ({ clients: await readClients(context, member.id) }),
  );

  api.post(
    '/clients',
    {
      config: { access: 'coach' },
      schema: { body: invitationSchema, response: { 200: invitedReplySchema } },
    },
    async ({ member: coach, body }) => {
      // A patient left without a coach is not there for the taking either.
      const known = await context.db
        .selectFrom('users')
        .select('coachId')
        .where('email', '=', body.email)
        .executeTakeFirst();
      if (known && known.coachId !== coach.id) throw new EmailTaken(EMAIL_TAKEN);
      return invite({ ...body, coach });
    },
  );

  api.put(
    '/patients/:id/email',
    {
      config: { access: 'theirCoach' },
      schema: {
        params: patientParams,
        body: emailChangeSchema,
        response: { 200: invitedReplySchema },
      },
    },
    async ({ member: coach, patient, body: { email } }) => {
      if (email !== patient.email) {
        await changeEmail(context, { member: patient, email, by: 'coach' }).catch(hideWhose);
      }
      return invite({ email, displayName: patient.displayName, coach });
    },
  );

  api.delete(
    '/patients/:id/enrolment',
    { config: { access: 'theirCoach' }, schema: { params: patientParams } },
    async ({ patient }, reply) => {
      await removeMember(context, { member: patient, reason: 'enrolmentEnded' });
      return reply.code(204).send();
    },
  );
}
