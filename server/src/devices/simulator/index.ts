import { DAY_MS } from '@coachfit/core';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { seededRandom } from '../../demo/random';
import { SIMULATED_CLIENT, SimulatedAccount } from './account';
import { simulateFitbit } from './fitbit';
import { simulateWithings } from './withings';

const SAMPLE_DAYS = 30;

/** Stand-ins for both providers on a free loopback port, for the tests and the demo. */
export async function startSimulator(now: () => Date) {
  const fitbit = new SimulatedAccount(now);
  const withings = new SimulatedAccount(now);
  const server = Fastify({ forceCloseConnections: true });
  await server.register(formBody);
  simulateFitbit(server, fitbit);
  simulateWithings(server, withings);
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    fitbit,
    withings,
    settings: { ...SIMULATED_CLIENT, baseUrl },
    stop: () => server.close(),
  };
}
export type Simulator = Awaited<ReturnType<typeof startSimulator>>;

/** Steps and heart rates only: a made-up weight would not fit whichever sample patient links. */
export function addSampleReadings({ fitbit, withings }: Simulator, now: Date): void {
  const random = seededRandom('wearables');
  for (let daysAgo = SAMPLE_DAYS; daysAgo > 0; daysAgo--) {
    const takenAt = new Date(now.getTime() - daysAgo * DAY_MS).toISOString();
    const steps = random.integer(4500, 11_000);
    fitbit.add('steps', steps, takenAt);
    fitbit.add('resting_hr', random.integer(61, 67), takenAt);
    withings.add('steps', steps + random.integer(-400, 400), takenAt);
  }
}
