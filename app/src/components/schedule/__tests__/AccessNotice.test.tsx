import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fakeNotifee } from '../../../test-utils/fakeNotifee';
import { renderInApp } from '../../../test-utils/renderInApp';
import { AccessNotice } from '../AccessNotice';
import { NotificationsNotice } from '../NotificationsNotice';

const turnOn = () => fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));

test.each([
  ['ios', Linking.openSettings],
  ['android', notifee.openNotificationSettings],
])('on %s, denied notifications get a banner that leads to the settings', async (os, open) => {
  const phone = fakeNotifee(os);
  phone.settings.authorizationStatus = AuthorizationStatus.DENIED;
  notifee.requestPermission.mockResolvedValue(phone.settings);
  await renderInApp(<NotificationsNotice />);
  await screen.findByText('Notifications are off');
  turnOn();
  await waitFor(() => expect(open).toHaveBeenCalled());
});

test('on Android, the notice about late reminders goes once exact alarms are allowed', async () => {
  const { settings } = fakeNotifee('android');
  settings.android.alarm = AndroidNotificationSetting.DISABLED;
  notifee.openAlarmPermissionSettings = async () => {
    settings.android.alarm = AndroidNotificationSetting.ENABLED;
  };
  await renderInApp(<AccessNotice />);
  await screen.findByText('Reminders may come late');
  turnOn();
  await waitFor(() => expect(screen.queryByText('Reminders may come late')).toBeNull());
});
