import { CSV_EXPORTS } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppNavigation } from '../../navigation/navigate';
import { useAppDispatch, useIsCoach, usePatient } from '../../store/hooks';
import { type ExportKind, shareExport } from '../../store/transfer/api';
import { palette } from '../../theme';
import { useToday } from '../../utils/useClock';
import { Icon, type IconName, ListCard, ListRow, SectionHeading, showError } from '../ui';

const ICONS: Record<ExportKind, IconName> = {
  workouts: 'dumbbell',
  bests: 'trophy',
  food: 'meal',
  measurements: 'scale',
  everything: 'archive',
};

/** Import and export in Settings; export alone in client detail. */
export function TransferSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isCoach = useIsCoach();
  const patient = usePatient();
  const today = useToday();
  const [fetching, setFetching] = useState<ExportKind | null>(null);
  const kinds: ExportKind[] = isCoach ? [...CSV_EXPORTS] : [...CSV_EXPORTS, 'everything'];

  function save(kind: ExportKind) {
    if (fetching) return;
    // A coach's files need telling apart by client.
    const owner = isCoach ? patient.displayName.replace(/[\s/\\:*?"<>|%#.]+/g, '-') : 'coachfit';
    setFetching(kind);
    dispatch(shareExport(kind, patient.id, `${owner}-${kind}-${today}`))
      .catch(showError)
      .finally(() => setFetching(null));
  }

  return (
    <>
      <SectionHeading title={t(isCoach ? 'transfer.section.coach' : 'transfer.section.patient')} />
      <ListCard>
        {!isCoach && (
          <ListRow
            icon="upload"
            title={t('transfer.title')}
            detail={t('transfer.section.importDetail')}
            onPress={() => navigation.navigate('Import')}
          />
        )}
        {kinds.map(kind => (
          <ListRow
            key={kind}
            icon={ICONS[kind]}
            tone="slate"
            title={t(`transfer.export.${kind}`)}
            detail={kind === 'everything' ? t('transfer.export.everythingDetail') : undefined}
            chevron={false}
            trailing={
              fetching === kind ? (
                <ActivityIndicator color={palette.mint} aria-label={t('common.loading')} />
              ) : (
                <Icon name="share" tone="muted" size={20} />
              )
            }
            onPress={() => save(kind)}
          />
        ))}
      </ListCard>
    </>
  );
}
