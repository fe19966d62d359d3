import { Linking } from 'react-native';
import { onConsent } from '../consentPage';

test('a consent arrives whether or not the app was running, and only once', async () => {
  const remove = jest.fn();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('coachfit://link/fitbit/a-1.b_2');
  const listen = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove });
  const consents = [];
  onConsent(consent => consents.push(consent))();
  onConsent(consent => consents.push(consent));
  await Promise.resolve();

  const [, open] = listen.mock.lastCall;
  for (const path of ['', 'link/garmin/a.b', 'link/withings/c.d'])
    open({ url: `coachfit://${path}` });
  expect(consents).toEqual([
    { source: 'fitbit', ticket: 'a-1.b_2' },
    { source: 'withings', ticket: 'c.d' },
  ]);
  expect(remove).toHaveBeenCalledTimes(1);
});
