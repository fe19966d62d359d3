import { DEVICE_SOURCES, PROVIDER_SOURCES } from '@coachfit/core';
import formBody from '@fastify/formbody';
import type { Area } from '../area';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readRecords } from '../sync/store';
import { dropGrant, unlink } from './links';
import { deviceSettings, simulateProviders } from './providers';
import { syncDueLinks } from './providerSync';
import { revokeDueAccess } from './revocations';
import { linkRoutes } from './routes';
import { addSampleReadings, startSimulator } from './simulator';
import { webhookRoutes } from './webhooks';

const ROUND_MS = 4000;

async function startDemoProviders(api: Api, context: Context): Promise<void> {
  const simulator = await startSimulator(context.now);
  api.addHook('onClose', simulator.stop);
  addSampleReadings(simulator, context.now());
  simulateProviders(context, simulator.settings);
}

export const devices: Area = {
  settings: deviceSettings,

  async routes(api, context) {
    if (context.isDemo) await startDemoProviders(api, context);
    // Withings posts forms, and axios in Node calls a POST with no body a form too.
    await api.register(formBody);
    linkRoutes(api, context);
    webhookRoutes(api, context);
  },

  jobs: [
    { name: 'syncDevices', everyMs: ROUND_MS, run: syncDueLinks },
    { name: 'revokeDevices', everyMs: ROUND_MS, run: revokeDueAccess },
  ],

  /** The phone reads the health store, so its link has synced when readings arrive. */
  async afterWrite({ context, tx, patient, changes, write }) {
    if (!changes('measurement').some(({ after }) => after?.source === 'health_store')) return;
    const [link] = await readRecords(tx, patient.id, 'deviceLink', ['health_store']);
    if (link?.status !== 'linked') return;
    const data = { ...link, lastSyncAt: context.now().toISOString() };
    await write([{ type: 'deviceLink', id: link.id, data }]);
  },

  async onMemberLeaving(context, tx, { member: { id: patientId, role }, reason }) {
    if (role !== 'patient') return;
    if (reason === 'accountDeleted') {
      for (const source of PROVIDER_SOURCES) await dropGrant(context, tx, { patientId, source });
    } else {
      for (const source of DEVICE_SOURCES) await unlink(context, { patientId, source }, tx);
    }
  },
};
