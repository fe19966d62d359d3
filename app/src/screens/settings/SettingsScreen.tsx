import { useTranslation } from 'react-i18next';
import { DevicesSection } from '../../components/devices/DevicesSection';
import { ReminderSettings } from '../../components/schedule/ReminderSettings';
import { Screen } from '../../components/Screen';
import { TransferSection } from '../../components/transfer/TransferSection';
import { Text } from '../../components/ui';
import { useIsCoach } from '../../store/hooks';
import { AccountSection } from './AccountSection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isCoach = useIsCoach();
  return (
    <Screen title={t('shell.settings')}>
      <ProfileSection />
      <ReminderSettings />
      {!isCoach && <DevicesSection />}
      {!isCoach && <TransferSection />}
      <AccountSection />
      <Text variant="detail" align="center">
        {t('settings.credits')}
      </Text>
    </Screen>
  );
}
