import {
  clientsReplySchema,
  emailChangeSchema,
  invitationSchema,
  invitedReplySchema,
} from '@coachfit/core';
import { changeEmail, inviteMember, removeMember, type Invitation } from '../auth/enrolment';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { patientParams } from '../http/access';
import type { Api } from '../http/api';
import { readClients } from './clientList';

/** One answer for every other account, so that a coach learns nothing about whose it is. */
const EMAIL_TAKEN =
  'That e-mail cannot be used. If it is spelt right, ask whoever runs your program.';

export function clientRoutes(api: Api, context: Context): void {
  const accountWith = (email: string) =>
    context.db
      .selectFrom('users')
      .select(['id', 'coachId'])
      .where('email', '=', email)
      .executeTakeFirst();

  async function invite(invitation: Invitation) {
    const { member, mail } = await inviteMember(context, invitation);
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
      const known = await accountWith(body.email);
      if (known && known.coachId !== coach.id) throw new Refusal(409, EMAIL_TAKEN);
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
      const known = await accountWith(email);
      if (known && known.id !== patient.id) throw new Refusal(409, EMAIL_TAKEN);
      if (!known) await changeEmail(context, patient, email);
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
