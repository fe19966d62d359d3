import { readConsent } from '@coachfit/core';
import { startProgram, type TestMember, type TestOptions } from '../../test-utils';
import { startSimulator, type Simulator } from '../simulator';

export const NOW = '2026-03-20T15:00:00.000Z';
export const WEBHOOK_SECRET = 'a-webhook-secret-that-is-long-enough';
export const PUBLIC_URL = 'https://coachfit.example';

export const providerSettings = ({ settings }: Simulator, prefix: string) => ({
  [`${prefix}_CLIENT_ID`]: settings.clientId,
  [`${prefix}_CLIENT_SECRET`]: settings.clientSecret,
  [`${prefix}_BASE_URL`]: settings.baseUrl,
});

/** A program whose two providers are loopback simulators. */
export async function startWearables(options: TestOptions = {}) {
  const simulator = await startSimulator(() => program.clock.now());
  const program = await startProgram({
    now: NOW,
    ...options,
    env: {
      ...providerSettings(simulator, 'FITBIT'),
      ...providerSettings(simulator, 'WITHINGS'),
      FITBIT_WEBHOOK_SECRET: WEBHOOK_SECRET,
      PUBLIC_URL,
      ...options.env,
    },
  });

  /** Opens the consent page, and gives the path on our server to which a button leads. */
  async function consent(member: TestMember, source: string, button = 'Allow') {
    const { body } = await member.post(`/devices/${source}/link`);
    const page = await (await fetch(body.authorizeUrl)).text();
    const href = page.match(new RegExp(`href="([^"]+)">${button}<`))![1]!;
    const { pathname, search } = new URL(href.replaceAll('&#38;', '&'));
    return pathname + search;
  }
  /** Agrees at the provider, and gives what the last page hands to the app. */
  async function ticketFor(member: TestMember, source: string) {
    const page = await program.stranger.get(await consent(member, source));
    return { ticket: readConsent(page.body.match(/href="(coachfit:[^"]+)"/)[1])!.ticket };
  }
  const sync = () => program.runJob('syncDevices');

  return {
    program,
    simulator,
    consent,
    ticketFor,
    sync,
    async link(member: TestMember, source: string) {
      return member.post(`/devices/${source}/confirm`, await ticketFor(member, source));
    },
    syncAfter(minutes: number) {
      program.clock.advance(minutes * 60_000);
      return sync();
    },
    async stop() {
      await program.stop();
      await simulator.stop();
    },
  };
}
export type Wearables = Awaited<ReturnType<typeof startWearables>>;

export const statusOf = async (member: TestMember, source: string) =>
  (await member.records('deviceLink')).find(link => link.source === source)?.status;

export const valuesOf = async (member: TestMember, metricKey: string) =>
  (await member.records('measurement'))
    .filter(reading => reading.metricKey === metricKey)
    .map(({ value }) => value)
    .sort((a, b) => a - b);
