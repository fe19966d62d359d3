import { idField } from '@coachfit/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findMember, type Member } from '../auth/members';
import { authenticate, SIGN_IN_AGAIN, type Session } from '../auth/sessions';
import type { Context } from '../context';
import { NOT_FOUND, Refusal } from '../errors';
import type { Api } from './api';

/** Any signed-in member, or one with that role. */
export type RoleRule = 'member' | 'patient' | 'coach';
/** For routes under `/patients/:id`. Anyone else is told that there is no such patient. */
type PatientRule = 'patientOrTheirCoach' | 'theirCoach';
/** `socket` takes its token from the query, and leaves the refusal to a close code. */
export type AccessRule = 'public' | 'socket' | RoleRule | PatientRule;

export interface DeclaredRoute {
  method: string;
  url: string;
  access: AccessRule;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }
  interface FastifyRequest {
    /** Who is asking. Not set on a public route. */
    member: Member;
    /** The patient in the address, under the two rules for `/patients/:id`. */
    patient: Member;
    session: Session | undefined;
  }
}

export const patientParams = z.object({ id: idField });
const tokenQuery = z.object({ token: z.string() });

const isPatientRule = (rule: AccessRule): rule is PatientRule =>
  rule === 'patientOrTheirCoach' || rule === 'theirCoach';

export function requireRole(member: Member, rule: RoleRule): void {
  if (rule !== 'member' && member.role !== rule) {
    throw new Refusal(403, `Only a ${rule} can do that.`);
  }
}

/** The patient, if `member` is that patient or their coach. */
export async function requirePatient(
  { db }: Pick<Context, 'db'>,
  member: Member,
  patientId: string,
): Promise<Member> {
  const patient = patientId === member.id ? member : await findMember(db, patientId);
  if (patient?.role === 'patient' && [patient.id, patient.coachId].includes(member.id)) {
    return patient;
  }
  throw new Refusal(404, NOT_FOUND);
}

async function enforce(context: Context, request: FastifyRequest, rule: AccessRule) {
  if (rule === 'public') return;
  if (rule === 'socket') {
    request.session = await authenticate(context, tokenQuery.safeParse(request.query).data?.token);
    return;
  }
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  request.session = await authenticate(context, token);
  if (!request.session) throw new Refusal(401, SIGN_IN_AGAIN);
  request.member = request.session.member;
  if (!isPatientRule(rule)) return requireRole(request.member, rule);

  const params = patientParams.safeParse(request.params);
  if (!params.success) throw new Refusal(404, NOT_FOUND);
  request.patient = await requirePatient(context, request.member, params.data.id);
  if (rule === 'theirCoach') requireRole(request.member, 'coach');
}

/** Applies each route's rule before its body is read. The list fills as routes are added. */
export function guardRoutes(api: Api, context: Context): DeclaredRoute[] {
  const routes: DeclaredRoute[] = [];
  api.decorateRequest('member');
  api.decorateRequest('patient');
  api.decorateRequest('session');

  api.addHook('onRoute', ({ method, url, config }) => {
    const access = config?.access;
    if (!access) throw new Error(`${method} ${url} declares no access rule.`);
    if (isPatientRule(access) !== url.startsWith('/patients/:')) {
      throw new Error(`${method} ${url}: the patient rules and /patients/:id go together.`);
    }
    routes.push(...[method].flat().map(name => ({ method: name, url, access })));
  });
  // Only the reply for an unknown address has no rule.
  api.addHook('onRequest', request =>
    enforce(context, request, request.routeOptions.config.access ?? 'public'),
  );
  return routes;
}
