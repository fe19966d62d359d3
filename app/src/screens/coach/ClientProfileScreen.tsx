import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentSheet } from '../../components/coach/EnrolmentSheet';
import { Screen } from '../../components/Screen';
import { TransferSection } from '../../components/transfer/TransferSection';
import { confirm, ListCard, ListRow, SectionHeading, showError } from '../../components/ui';
import { useClientsQuery, useEndEnrolmentMutation } from '../../store/coach/clientsApi';
import { usePatient, useUnitSystem } from '../../store/hooks';
import { formatDay, formatHeight } from '../../utils/format';
import { localDay } from '../../utils/useClock';

export function ClientProfileScreen() {
  const { t } = useTranslation();
  const { id, displayName: name, email, birthYear, heightCm, timeZone, createdAt } = usePatient();
  const system = useUnitSystem();
  const client = useClientsQuery().data?.clients.find(one => one.id === id);
  const isAwaited = client?.hasSignedIn === false;
  const purpose = isAwaited ? 'correct' : 'again';
  const [inviting, setInviting] = useState(false);
  const [endEnrolment, ending] = useEndEnrolmentMutation();
  const notGiven = t('coach.profile.notGiven');

  async function askToEnd() {
    const agreed = await confirm({
      title: t('coach.enrolment.endTitle', { name }),
      message: t('coach.enrolment.endHelp', { email }),
      confirmLabel: t('coach.enrolment.end'),
      destructive: true,
    });
    if (agreed) await endEnrolment(id).unwrap().catch(showError);
  }

  return (
    <Screen title={t('coach.profile.title')} eyebrow={name}>
      <ListCard>
        <ListRow title={t('coach.enrolment.email')} detail={email} />
        <ListRow title={t('coach.profile.birthYear')} value={birthYear?.toString() ?? notGiven} />
        <ListRow
          title={t('coach.profile.height')}
          value={heightCm ? formatHeight(heightCm, system) : notGiven}
        />
        <ListRow
          title={t('coach.profile.timeZone')}
          value={isAwaited ? notGiven : timeZone.replace(/_/g, ' ')}
        />
        <ListRow title={t('coach.profile.since')} value={formatDay(localDay(createdAt), 'dated')} />
      </ListCard>
      <TransferSection />
      <SectionHeading title={t('coach.enrolment.heading')} />
      <ListCard>
        <ListRow
          icon="mail"
          title={t(`coach.enrolment.${purpose}`)}
          detail={t(`coach.enrolment.${purpose}Detail`)}
          onPress={() => setInviting(true)}
        />
        <ListRow
          icon="signOut"
          tone="danger"
          title={t('coach.enrolment.end')}
          detail={t('coach.enrolment.endDetail')}
          disabled={ending.isLoading}
          onPress={askToEnd}
        />
      </ListCard>
      <EnrolmentSheet purpose={purpose} visible={inviting} onClose={() => setInviting(false)} />
    </Screen>
  );
}
