import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Screen } from '../../components/Screen';
import { ChipGroup, IconButton } from '../../components/ui';
import type { ScreenProps } from '../../navigation/screenTable';
import { useAppSelector, usePatient } from '../../store/hooks';
import { selectPatientId } from '../../store/session/selectors';
import { layout } from '../../theme';
import { MeasurementsPane } from '../body/MeasurementsPane';
import { GoalsPane } from '../goals/GoalsPane';
import { BestsPane } from '../history/BestsPane';
import { HistoryPane } from '../history/HistoryPane';
import { CompliancePane } from '../nutrition/CompliancePane';
import { PhotosPane } from '../photos/PhotosPane';
import { SchedulePane } from '../schedule/SchedulePane';
import { ClientPlansPane } from './ClientPlansPane';

const PANES = [
  { value: 'history', Body: HistoryPane },
  { value: 'plans', Body: ClientPlansPane },
  { value: 'bests', Body: BestsPane },
  { value: 'nutrition', Body: CompliancePane },
  { value: 'measurements', Body: MeasurementsPane },
  { value: 'goals', Body: GoalsPane },
  { value: 'photos', Body: PhotosPane },
  { value: 'schedule', Body: SchedulePane },
] as const;

/** The name and the panes both come from the client in view, so they cannot disagree. */
export function ClientDetailScreen({ navigation }: ScreenProps<'ClientDetail'>) {
  const { t } = useTranslation();
  const { id, displayName: name } = usePatient();
  const hasLeft = useAppSelector(selectPatientId) === null;
  const isWide = useWindowDimensions().width >= layout.column;
  const [chosen, setChosen] = useState<string>();
  const { value, Body } = PANES.find(pane => pane.value === chosen) ?? PANES[0];

  return (
    <Screen
      scroll={false}
      title={name}
      eyebrow={t('coach.detail.eyebrow')}
      actions={
        <>
          <IconButton
            icon="messages"
            variant="raised"
            label={t('coach.detail.chat', { name })}
            onPress={() => navigation.navigate('Chat', { patientId: id })}
          />
          <IconButton
            icon="user"
            variant="raised"
            label={t('coach.profile.title')}
            onPress={() => navigation.navigate('ClientProfile')}
          />
        </>
      }
      toolbar={
        <ChipGroup
          // A mouse cannot swipe a row sideways.
          flow={isWide ? 'fill' : 'scroll'}
          label={t('coach.detail.show')}
          options={PANES.map(pane => ({ ...pane, label: t(`coach.detail.panes.${pane.value}`) }))}
          value={value}
          onChange={setChosen}
        />
      }
    >
      {!hasLeft && <Body key={id} />}
    </Screen>
  );
}
