import { CSV_EXPORTS } from '@coachfit/core';
import { NOW, WEBHOOK_SECRET } from '../devices/__tests__/wearables';
import { withingsWebhookUrl } from '../devices/webhooks';
import { plainImage } from '../test-utils';
import { appointment, csv, planOf, reading, sendRaw, targets, TODAY } from './clinic';

/** Other members may call it too, and reach only what is their own or open to all. */
export const HARMLESS = 'harmless';

const form = async () => {
  const data = new FormData();
  data.append('file', new Blob([await plainImage().jpeg().toBuffer()]), 'photo.jpg');
  const encoded = new Response(data);
  return {
    type: encoded.headers.get('content-type'),
    raw: Buffer.from(await encoded.arrayBuffer()),
  };
};

const withToken = ({ patient: { tokens } }, others) => ({
  body: { refreshToken: tokens.refreshToken },
  guess: { body: { refreshToken: tokens.refreshToken.replace(/[^.]+$/, 'forged') } },
  others,
});

/**
 * A valid request to each route about one patient's things, with their real ids.
 *
 * - `params`, `query`, and `body` or `raw` make the request. `:id` defaults to the patient's.
 * - `by` sends it. It defaults to the patient, or to their coach on a coach's route.
 * - `others` is what a member gets whom the route's rule lets through, but who is not `by`.
 * - `guess` is a public request as someone without its secret would make it.
 * - `anyCoach` marks moderation, which is every coach's job.
 */
export const ROUTE_SAMPLES = {
  'GET /': () => ({ others: HARMLESS }),
  'GET /health': () => ({ others: HARMLESS }),
  'GET /openapi.json': () => ({ others: HARMLESS }),

  'POST /auth/code': async ({ program }) => ({
    body: { email: (await program.addCoach()).email },
    guess: { body: { email: 'nobody@example.com' } },
    others: 404,
  }),
  async 'POST /auth/verify'({ program, patient: { email } }) {
    await program.stranger.post('/auth/code', { email });
    const body = { email, code: program.latestCode(email) };
    return {
      body,
      guess: { body: { ...body, email: (await program.addCoach()).email } },
      others: 400,
    };
  },
  'POST /auth/refresh': world => withToken(world, 401),
  'POST /auth/sign-out': world => withToken(world, HARMLESS),
  'GET /me': () => ({ others: HARMLESS }),
  'PATCH /me': ({ patient: { id, email }, neighbour }) => ({
    body: {
      id,
      email,
      coachId: neighbour.id,
      displayName: 'Sam',
      birthYear: 1970,
      heightCm: 170,
      timeZone: 'Pacific/Apia',
      reminderMin: 15,
      onboarded: true,
    },
    others: HARMLESS,
  }),
  'DELETE /me': ({ patient }) => ({ query: { id: patient.id }, others: HARMLESS }),
  'GET /me/export': ({ patient }) => ({ query: { id: patient.id }, others: HARMLESS }),
  'PUT /push-token': ({ patient }) => ({
    body: { userId: patient.id, token: 'token', platform: 'ios' },
    others: HARMLESS,
  }),

  'POST /sync': async ({ patient }) => ({
    body: {
      cursor: (await patient.push([])).cursor,
      deviceId: patient.deviceId,
      changes: [
        { type: 'foodEntry', id: 'foodEntry', data: null },
        {
          type: 'measurement',
          id: 'measurement',
          data: { ...reading, value: 70, patientId: patient.id },
        },
        // A rejection carries the server's version, which must be the sender's own.
        { type: 'plan', id: 'plan', data: null },
      ].map(change => ({ ...change, changedAt: '2026-03-21T00:00:00Z' })),
    },
    others: HARMLESS,
  }),

  'GET /patients/:id': () => ({}),
  'GET /patients/:id/changes': () => ({ query: { cursor: '' } }),
  'GET /patients/:id/bests': () => ({}),
  'GET /patients/:id/goals': () => ({}),
  'GET /patients/:id/measurements/:metricKey': () => ({ params: { metricKey: 'weight_kg' } }),
  'POST /patients/:id/readings': () => ({
    body: { readings: [{ ...reading, id: 'weighed', date: TODAY, value: 80, note: 'Shoes on' }] },
  }),
  'DELETE /patients/:id/readings/:readingId': () => ({ params: { readingId: 'weighed' } }),
  'GET /patients/:id/nutrition/:date': () => ({ params: { date: TODAY } }),
  'POST /patients/:id/nutrition-targets': () => ({ body: { ...targets, effectiveFrom: TODAY } }),
  'DELETE /patients/:id/nutrition-targets/:targetId': ({ targetId }) => ({ params: { targetId } }),
  'PUT /patients/:id/scheduled-items/:itemId': ({ coach }) => ({
    by: coach,
    params: { itemId: 'visit' },
    body: { ...appointment, durationMin: 45, reminderMin: 15 },
  }),
  'PUT /patients/:id/scheduled-items/:itemId/status': ({ coach }) => ({
    by: coach,
    params: { itemId: 'visit' },
    body: { status: 'cancelled' },
  }),
  'PUT /patients/:id/plans/:planId': () => ({
    params: { planId: 'plan' },
    body: { ...planOf('plan', 'active'), name: 'Renamed' },
  }),
  'PATCH /patients/:id/plans/:planId': () => ({
    params: { planId: 'plan' },
    body: { status: 'archived' },
  }),
  'GET /patients/:id/plan-drafts': () => ({}),
  'DELETE /patients/:id/plan-drafts/:planId': () => ({ params: { planId: 'draft' } }),
  async 'PUT /patients/:id/email'({ program, patient }) {
    const account = program.context.db.updateTable('users').where('id', '=', patient.id);
    await account.set({ hasSignedIn: false }).execute();
    return { body: { email: `new.${patient.email}` } };
  },
  'DELETE /patients/:id/enrolment': () => ({}),
  'GET /clients': () => ({ others: HARMLESS }),
  'POST /clients': ({ patient }) => ({
    body: { displayName: 'Sam', email: patient.email },
    others: 409,
  }),

  ...Object.fromEntries(
    CSV_EXPORTS.map(kind => [`GET /patients/:id/exports/${kind}.csv`, () => ({})]),
  ),
  'POST /imports': () => ({
    query: {
      preview: 'false',
      weightUnit: 'kg',
      fileName: 'log.csv',
      exercises: '{"Row":"custom"}',
      columns: 'date,exercise,weight,reps',
    },
    type: 'text/csv',
    raw: csv.replace(/\n.*/, '\n2026-03-02,Row,40,8'),
    others: HARMLESS,
  }),
  'GET /imports': () => ({ others: HARMLESS }),
  'DELETE /imports/:id': ({ importId }) => ({ params: { id: importId }, others: 404 }),

  'GET /threads': () => ({ others: HARMLESS }),
  'GET /threads/:threadId/messages': ({ threadId }) => ({
    params: { threadId },
    query: { before: '9' },
    others: 404,
  }),
  'POST /media': async () => ({ ...(await form()), others: HARMLESS }),
  'GET /media/:key': ({ imageKey }) => ({ params: { key: imageKey }, others: 404 }),
  async 'GET /media/:key/:size'({ patient, imageKey }) {
    const { url } = (await patient.get(`/media/${imageKey}`)).body;
    const query = Object.fromEntries(new URLSearchParams(url.split('?')[1]));
    const guess = { query: { ...query, expires: `${query.expires}0` } };
    return { params: { key: imageKey, size: 'full' }, query, guess, others: 403 };
  },
  'POST /photos': ({ imageKey }) => ({
    body: { id: 'side', pose: 'side', objectKey: imageKey, takenAt: NOW },
    others: 400,
  }),
  'DELETE /photos/:id': ({ photoId }) => ({ params: { id: photoId }, others: 404 }),

  'GET /posts': ({ postId }) => ({ query: { before: `2027_${postId}` }, others: HARMLESS }),
  'POST /posts': ({ imageKey }) => ({
    body: { body: 'Look', imageKey, clientId: 'post' },
    others: 400,
  }),
  'GET /posts/:id': ({ postId }) => ({ params: { id: postId }, others: HARMLESS }),
  'DELETE /posts/:id': ({ postId }) => ({ params: { id: postId }, others: 403, anyCoach: true }),
  'PUT /posts/:id/like': ({ postId }) => ({ params: { id: postId }, others: HARMLESS }),
  'DELETE /posts/:id/like': ({ postId }) => ({ params: { id: postId }, others: HARMLESS }),
  'POST /posts/:id/comments': ({ postId }) => ({
    params: { id: postId },
    body: { body: 'Thanks', clientId: 'comment' },
    others: HARMLESS,
  }),
  'DELETE /comments/:id': ({ commentId }) => ({
    params: { id: commentId },
    others: 403,
    anyCoach: true,
  }),
  async 'POST /posts/:id/reports'({ program, patient }) {
    const post = await (await program.addCoach()).post('/posts', { body: 'News' });
    const body = { reason: 'Unkind', reporterId: patient.id };
    return { params: { id: post.body.id }, body, others: HARMLESS };
  },
  'GET /moderation': () => ({ others: HARMLESS }),
  'POST /moderation/:id': ({ postId }) => ({
    params: { id: postId },
    body: { decision: 'restore' },
    anyCoach: true,
  }),

  'GET /devices': () => ({ others: HARMLESS }),
  'POST /devices/:source/link': () => ({
    params: { source: 'fitbit' },
    query: { returnTo: 'web' },
    others: HARMLESS,
  }),
  'DELETE /devices/:source/link': () => ({ params: { source: 'fitbit' }, others: HARMLESS }),
  'DELETE /devices/:source': () => ({ params: { source: 'fitbit' }, others: HARMLESS }),
  'GET /devices/:source/callback': () => ({
    params: { source: 'fitbit' },
    query: { state: 'state', code: 'code' },
    others: HARMLESS,
  }),
  'POST /devices/:source/confirm': async ({ ticketFor, patient }) => ({
    params: { source: 'withings' },
    body: await ticketFor(patient, 'withings'),
    others: 403,
  }),
  'POST /devices/fitbit/webhook': ({ simulator }) => ({
    headers: { authorization: WEBHOOK_SECRET },
    body: { data: { healthUserId: simulator.fitbit.id } },
    guess: { headers: {} },
    others: 401,
  }),
  'POST /devices/withings/webhook/:secret': ({ program, simulator }) => ({
    params: { secret: withingsWebhookUrl(program.context).split('/').at(-1) },
    body: { userid: simulator.withings.id, startdate: '1773000000' },
    guess: { params: { secret: 'guess' } },
    others: 404,
  }),
};

/** Valid frames for each socket event. A patient's `patientId` is ignored, so only coaches try it. */
export const frameSamples = ({ patient, threadId, imageKey }) => {
  const addressed = fields => [
    { frame: { ...fields, threadId }, others: 404 },
    { frame: { ...fields, patientId: patient.id }, others: 404, onlyCoaches: true },
  ];
  return {
    'message.send': addressed({ clientId: 'second', body: 'Hello', imageKey }),
    'message.read': addressed({ upTo: 1 }),
    typing: addressed({}),
  };
};

const USED_UP = /^DELETE |sign-out|\/email$|^POST \/posts$/;

/** Every route with a way to get its sample, on a new patient where the request would use one up. */
export function sampledRoutes(clinic, world) {
  const routes = clinic.program.routes.filter(
    ({ method, access }) => method !== 'HEAD' && access !== 'socket',
  );
  return routes.map(route => {
    const name = `${route.method} ${route.url}`;
    async function prepare() {
      if (!ROUTE_SAMPLES[name]) throw new Error(`Add a sample for ${name} to ROUTE_SAMPLES.`);
      const own = USED_UP.test(name) ? await clinic.enrol() : world;
      const by = ['coach', 'theirCoach'].includes(route.access) ? own.coach : own.patient;
      const sample = await ROUTE_SAMPLES[name](own);
      return { by, ...sample, params: { id: own.patient.id, ...sample.params }, world: own };
    }
    /** `params` go into the address as they are. */
    function send({ params, query, body, raw, type, headers }, sender) {
      const path = route.url.replace(/:(\w+)/g, (_, key) => params[key]);
      return sendRaw(`${clinic.program.url}${path}?${new URLSearchParams(query)}`, {
        method: route.method,
        token: sender.tokens?.accessToken,
        type: type ?? ((raw ?? body) !== undefined ? 'application/json' : undefined),
        body: raw ?? JSON.stringify(body),
        headers,
      });
    }
    return { ...route, name, prepare, send };
  });
}
