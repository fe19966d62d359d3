import { randomUUID } from 'node:crypto';
import { NOW, startWearables } from '../devices/__tests__/wearables';
import { bodyOf, uploadedKey } from '../test-utils';

export const TODAY = NOW.slice(0, 10);
/** Every private text holds this word, and every private number these digits. */
export const SECRET_WORD = 'Confidential';
export const SECRET_NUMBER = 83.7129;

export const targets = { kcal: 2000, proteinG: 120, carbsG: 220, fatG: 70, note: SECRET_WORD };
export const reading = { takenAt: NOW, metricKey: 'weight_kg', value: SECRET_NUMBER };
export const appointment = {
  kind: 'appointment',
  title: SECRET_WORD,
  startsAt: '2026-04-01T09:00:00Z',
  durationMin: 30,
};
export const csv = `Date,Exercise,Weight (kg),Reps\n2026-03-01,${SECRET_WORD} press,${SECRET_NUMBER},5\n`;

export const planOf = (id, status) => ({
  name: SECRET_WORD,
  startDate: TODAY,
  status,
  exercises: [{ id: 'prescribed', name: SECRET_WORD, metric: 'reps' }],
  days: [
    {
      id: `${id}-day`,
      weekIndex: 0,
      dayIndex: 0,
      title: SECRET_WORD,
      items: [{ id: `${id}-item`, exerciseId: 'prescribed', targetSets: 3, targetReps: 10 }],
    },
  ],
});

const portion = { name: SECRET_WORD, amount: 1, unit: 'g', kcal: SECRET_NUMBER };
const LOGGED = {
  exercise: { name: SECRET_WORD, metric: 'weight_reps' },
  workoutLog: {
    startedAt: NOW,
    status: 'completed',
    hadPain: true,
    painNote: SECRET_WORD,
    exercises: [{ exerciseId: 'exercise' }],
  },
  setLog: {
    workoutLogId: 'workoutLog',
    exerciseId: 'exercise',
    setIndex: 0,
    reps: 5,
    loadKg: SECRET_NUMBER,
  },
  customFood: { ...portion, basis: 'per_serving' },
  savedMeal: { name: SECRET_WORD, items: [portion] },
  foodEntry: { ...portion, date: TODAY, meal: 'lunch' },
  measurement: reading,
  goal: { type: 'weight', startValue: 100, targetValue: SECRET_NUMBER, unit: 'kg' },
};

/** Sends a body exactly as given. A reply that takes too long counts as a hang. */
export async function sendRaw(url, { method, token, type, body, headers = {} }) {
  const response = await fetch(url, {
    method,
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(20_000),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(type && { 'content-type': type }),
      ...headers,
    },
  });
  const replyType = response.headers.get('content-type')?.split(';')[0];
  return { status: response.status, type: replyType, text: await response.text() };
}

/** A running program, and a way to enrol a patient who has one of everything. */
export async function openClinic(env = {}) {
  const faults = [];
  const wearables = await startWearables({ env, onError: error => faults.push(error) });
  const { program } = wearables;
  const coach = await program.addCoach();
  const neighbour = await program.addPatient(coach);

  async function enrol() {
    const patient = await program.addPatient(coach);
    const home = `/patients/${patient.id}`;
    const token = patient.tokens.accessToken;
    await patient.push([
      ...Object.entries(LOGGED).map(([type, data]) => ({ type, id: type, data })),
      { type: 'completeFoodDay', id: TODAY, data: { date: TODAY } },
    ]);
    bodyOf(await coach.put(`${home}/plans/plan`, planOf('plan', 'active')));
    bodyOf(await coach.put(`${home}/plans/draft`, planOf('draft', 'draft')));
    bodyOf(await coach.put(`${home}/scheduled-items/visit`, appointment));
    bodyOf(await coach.post(`${home}/readings`, { readings: [{ ...reading, id: 'weighed' }] }));
    const target = bodyOf(
      await coach.post(`${home}/nutrition-targets`, { ...targets, effectiveFrom: '2026-04-01' }),
    );
    const imported = await sendRaw(`${program.url}/imports?fileName=${SECRET_WORD}`, {
      method: 'POST',
      token,
      type: 'text/csv',
      body: csv,
    });
    const imageKey = await uploadedKey(patient);
    const photo = bodyOf(await patient.post('/photos', { pose: 'front', objectKey: imageKey }));
    const post = bodyOf(await patient.post('/posts', { body: 'Hello all', clientId: 'post' }));
    const comment = bodyOf(
      await patient.post(`/posts/${post.id}/comments`, { body: 'Well done', clientId: 'comment' }),
    );
    bodyOf(await patient.put(`/posts/${post.id}/like`));
    bodyOf(await patient.put('/push-token', { token: randomUUID(), platform: 'ios' }));
    bodyOf(await wearables.link(patient, 'fitbit'));

    const socket = await patient.connect();
    socket.send({ type: 'message.send', clientId: 'first', body: SECRET_WORD, imageKey });
    const { threadId } = (await socket.next('message.new')).message;
    socket.close();

    const ids = {
      targetId: target.id,
      importId: JSON.parse(imported.text).id,
      photoId: photo.id,
      postId: post.id,
      commentId: comment.id,
    };
    return { ...wearables, coach, neighbour, patient, home, imageKey, threadId, ...ids };
  }

  const events = program.context.areas.flatMap(area => area.socketEvents ?? []);
  return { ...wearables, coach, neighbour, enrol, events, faults };
}
