import { join } from 'node:path';
import { userSchema } from '@coachfit/core';
import type { Area } from '../area';
import { AREAS } from '../areas';
import { createMember, toUser, type Member, type NewMember } from '../auth/members';
import { startSession } from '../auth/sessions';
import { seedDemo } from '../demo/samples';
import { jobsOf, runDueJobs } from '../jobs/runner';
import { openProgram } from '../program';
import type { Environment } from '../settings';
import { bodyOf, httpClient, memberClient } from './client';
import { createStorage } from './storage';

export interface TestOptions {
  /** Stops the clock at this instant. Without it the clock runs with the real one. */
  now?: string;
  /** Settings, such as WEB_DIR to serve a web build. */
  env?: Environment;
  /** Runs as the demo does, with its sample people, in the time zone UTC. */
  demo?: boolean;
  extraAreas?: Area[];
  /** Runs jobs on their timers. Otherwise they run only when a test asks. */
  jobs?: boolean;
  /** Unexpected errors are printed unless this takes them. */
  onError?(error: unknown): void;
}

function createClock(stoppedAt?: string) {
  const base = stoppedAt ? () => Date.parse(stoppedAt) : Date.now;
  let offsetMs = 0;
  return {
    now: () => new Date(base() + offsetMs),
    advance: (ms: number) => void (offsetMs += ms),
    set: (instant: string) => void (offsetMs = Date.parse(instant) - base()),
  };
}

/** A real server on a free loopback port, with storage of its own. Call `stop` when done. */
export async function startProgram(options: TestOptions = {}) {
  const storage = await createStorage();
  const clock = createClock(options.now);
  const logs: string[] = [];
  const env = {
    ...storage.env,
    PORT: '0',
    WEB_DIR: join(storage.folder, 'web'),
    CODE_REQUESTS_PER_MINUTE: '100000',
    ...options.env,
  };

  async function launch(isFirst: boolean) {
    const program = await openProgram(env, {
      isDemo: options.demo,
      now: clock.now,
      areas: [...AREAS, ...(options.extraAreas ?? [])],
      logStream: { write: line => logs.push(line) },
      onError: options.onError ?? console.error,
    });
    try {
      if (isFirst && options.demo) await seedDemo(program.context, 'UTC');
      const address = await program.listen();
      if (options.jobs) program.startJobs();
      return { ...program, ...address };
    } catch (error) {
      await program.close();
      await storage.remove();
      throw error;
    }
  }
  let running = await launch(true);
  const { url, routes } = running;
  env.PORT = new URL(url).port;
  const stranger = httpClient(url);
  let memberCount = 0;

  /** Another signed-in device of a member, without the e-mail. */
  async function addDevice({ id }: { id: string }) {
    const { context } = running;
    const member = await context.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const user = userSchema.parse(await toUser(context.db, member));
    return memberClient(url, user, await startSession(context, id), clock.now);
  }

  async function addMember(role: NewMember['role'], profile: Partial<Member>) {
    const name = `${role}${++memberCount}`;
    const account = { role, email: `${name}@example.com`, displayName: name, onboarded: true };
    return addDevice(await createMember(running.context, { ...account, ...profile }));
  }
  const addCoach = (profile: Partial<Member> = {}) => addMember('coach', profile);

  return {
    url,
    routes,
    env,
    clock,
    logs,
    stranger,
    mails: storage.mails,
    latestCode: storage.latestCode,
    get context() {
      return running.context;
    },
    addCoach,
    addDevice,
    /** A signed-in, onboarded patient of that coach, or of a new one. */
    async addPatient(coach?: { id: string }, profile: Partial<Member> = {}) {
      return addMember('patient', { coachId: (coach ?? (await addCoach())).id, ...profile });
    },
    /** Signs in as a person does, with the mailed code. */
    async signIn(email: string) {
      bodyOf(await stranger.post('/auth/code', { email }));
      const code = storage.latestCode(email);
      const { user, ...tokens } = bodyOf(await stranger.post('/auth/verify', { email, code }));
      return memberClient(url, user, tokens, clock.now);
    },
    /** Runs one job now, due or not. */
    async runJob(name: string) {
      const job = jobsOf(running.context).find(candidate => candidate.name === name);
      if (!job) throw new Error(`There is no job named ${name}.`);
      await job.run(running.context);
    },
    runDueJobs: () => runDueJobs(running.context),
    /** Stops, and starts again on the same port and data. */
    async restart(whileDown?: () => unknown) {
      await running.close();
      await whileDown?.();
      running = await launch(false);
    },
    async stop() {
      await running.close();
      await storage.remove();
    },
  };
}
export type TestProgram = Awaited<ReturnType<typeof startProgram>>;
