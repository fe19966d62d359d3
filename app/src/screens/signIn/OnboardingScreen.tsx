import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FirstGoalStep } from '../../components/goals/FirstGoalStep';
import { aboutYouSchema, aboutYouValues } from '../../components/profile/aboutYou';
import { AboutYouFields } from '../../components/profile/AboutYouFields';
import { useSignOut } from '../../components/profile/useSignOut';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Button,
  Card,
  IconDisc,
  Page,
  ProgressBar,
  showError,
  Stack,
  SubmitButton,
  Text,
  useForm,
  useBackButton,
} from '../../components/ui';
import { requestNotificationPermission } from '../../services/notificationPermission';
import { useAppDispatch, useUser } from '../../store/hooks';
import { updateProfile } from '../../store/session/profile';
import { space } from '../../theme';

function AboutYouStep({ onDone }: { onDone(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const form = useForm({
    initialValues: aboutYouValues(user),
    schema: aboutYouSchema(user.heightCm),
    onSubmit: profile => dispatch(updateProfile(profile)).then(onDone),
  });
  return (
    <>
      <AboutYouFields form={form} />
      <SubmitButton form={form} title={t('signIn.continue')} />
    </>
  );
}

function RemindersStep() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const finish = () => dispatch(updateProfile({ onboarded: true }));
  return (
    <>
      <Card wash="mint" gap="md">
        <IconDisc icon="bell" />
        <Text variant="heading">{t('signIn.reminderTitle')}</Text>
        <Text tone="soft">{t('signIn.reminderMessage')}</Text>
      </Card>
      <Button
        title={t('signIn.allowReminders')}
        onPress={() => requestNotificationPermission().then(finish).catch(showError)}
      />
      <Button
        variant="quiet"
        title={t('signIn.notNow')}
        onPress={() => finish().catch(showError)}
      />
    </>
  );
}

const STEPS = [
  { name: 'about', Body: AboutYouStep },
  { name: 'goal', Body: FirstGoalStep },
  { name: 'reminders', Body: RemindersStep },
] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { email } = useUser();
  const signOut = useSignOut();
  const [index, setIndex] = useState(0);
  const { name, Body } = STEPS[index] ?? STEPS[0];
  const step = t('signIn.step', { step: index + 1, steps: STEPS.length });
  const stepBack = () => setIndex(index - 1);
  useBackButton(index > 0, stepBack);
  return (
    <Page
      glow
      eyebrow={step}
      title={t(`signIn.steps.${name}.title`)}
      onBack={index > 0 ? stepBack : undefined}
      banner={<SyncBanner />}
    >
      <Stack gap="lg">
        <ProgressBar label={step} percent={((index + 1) / STEPS.length) * 100} />
        <Text tone="soft">{t(`signIn.steps.${name}.help`)}</Text>
        <Body onDone={() => setIndex(index + 1)} />
      </Stack>
      <Stack gap="none" align="center" style={styles.account}>
        <Text variant="detail" align="center" style={styles.address}>
          {t('signIn.signedInAs', { email })}
        </Text>
        <Button compact variant="quiet" title={t('settings.signOut.title')} onPress={signOut} />
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({
  account: { marginTop: 'auto', paddingTop: space.lg },
  address: { maxWidth: '100%' },
});
