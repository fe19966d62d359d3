import axios, { AxiosError } from 'axios';
import { ExpectedError } from '../../app/src/services/errors';
import { createStore } from '../../app/src/store/createStore';
import { saveRecords } from '../../app/src/store/records/saveRecords';
import { selectRecords } from '../../app/src/store/records/selectors';
import { resumeSession, signIn } from '../../app/src/store/session/lifecycle';
import { syncNow } from '../../app/src/store/sync/syncNow';
import { createMemoryDevice } from '../../app/src/test-utils/memoryDevice';

const deliver = axios.getAdapter('fetch');

/**
 * The app's real store on an in-memory phone, talking to a real server. `signal` decides what
 * happens to its requests: 'good', 'none', 'repliesLost', or 'delayed' until `deliverDelayed`.
 */
export async function startPhone(program, member, { clockErrorMs = 0, device } = {}) {
  const delayed = [];
  const phone = {
    device: device ?? createMemoryDevice(),
    signal: 'good',
    requests: [],
    unexpectedErrors: [],
    store: undefined,
    async restart() {
      phone.store = createStore({
        baseUrl: program.url,
        storage: phone.device.storage,
        vault: phone.device.vault,
        adapter,
        watchers: [],
        now: () => program.clock.now().getTime() + clockErrorMs,
        reportError: error => error instanceof ExpectedError || phone.unexpectedErrors.push(error),
      });
      await phone.store.dispatch(resumeSession());
    },
    async signIn({ email }) {
      await program.stranger.post('/auth/code', { email });
      await phone.store.dispatch(signIn(email, program.latestCode(email)));
    },
    save: (...writes) => phone.store.dispatch(saveRecords(writes)),
    sync: () => phone.store.dispatch(syncNow()),
    select: (selector, ...args) => selector(phone.store.getState(), ...args),
    records: type => [...phone.select(selectRecords, type)].sort((a, b) => (a.id < b.id ? -1 : 1)),
    async deliverDelayed() {
      for (const config of delayed.splice(0).reverse()) await deliver(config);
    },
  };

  async function adapter(config) {
    phone.requests.push(config.url);
    if (phone.signal === 'good') return deliver(config);
    if (phone.signal === 'repliesLost') await deliver(config);
    if (phone.signal === 'delayed') delayed.push(config);
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  }

  await phone.restart();
  if (member) await phone.signIn(member);
  return phone;
}
