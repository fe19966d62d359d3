import type { ImportOptions, ImportResult } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListCard, ListRow, SectionHeading, Text } from '../../components/ui';
import { useUnitSystem } from '../../store/hooks';
import { formatDay } from '../../utils/format';
import { formatReading, metricName } from '../../utils/formatBody';
import { formatSet } from '../../utils/formatTraining';
import { counted, formatAmount } from './amounts';
import { ExerciseMatches } from './ExerciseMatches';
import { SkippedRows } from './SkippedRows';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';

const fullDate = (day: string) => formatDay(day, 'dated');

function Summary({ result: { app, kind, added, duplicates, days } }: { result: ImportResult }) {
  const { t } = useTranslation();
  return (
    <Card wash={added > 0 ? 'mint' : 'slate'} gap="xs">
      <Text variant="eyebrow">
        {app ? t('transfer.preview.fromApp', { app }) : t('transfer.preview.fromFile')}
      </Text>
      <Text variant="headline">
        {added > 0 ? formatAmount(kind, added) : t('transfer.preview.nothingNew')}
      </Text>
      {days && (
        <Text tone="soft">
          {days.from === days.to
            ? fullDate(days.to)
            : t('transfer.preview.days', { from: fullDate(days.from), to: fullDate(days.to) })}
        </Text>
      )}
      {duplicates > 0 && (
        <Text tone="soft">{t('transfer.preview.duplicates', counted(duplicates))}</Text>
      )}
    </Card>
  );
}

function Latest({ result: { latestSets, latestReadings } }: { result: ImportResult }) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const rows = [
    ...latestSets.map(set => ({
      date: set.date,
      title: set.exercise.name,
      value: formatSet(set.exercise, set, system),
    })),
    ...latestReadings.map(({ date, metricKey, value }) => ({
      date,
      title: metricName(metricKey),
      value: formatReading(metricKey, value, system),
    })),
  ];
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('transfer.preview.latest')} />
      <ListCard>
        {rows.map(({ date, ...row }, index) => (
          <ListRow key={index} {...row} detail={fullDate(date)} />
        ))}
      </ListCard>
    </>
  );
}

interface PreviewStepProps {
  flow: ImportFlow;
  result: ImportResult;
  choices: ImportOptions['exercises'];
}

export function PreviewStep({ flow, result, choices }: PreviewStepProps) {
  const { t } = useTranslation();
  const { kind, added, columns } = result;
  const leftOut = columns.filter(
    ({ role, header, samples }) => !role && header && samples.length > 0,
  );
  return (
    <StepScreen
      flow={flow}
      action={
        added > 0
          ? {
              title: t('transfer.preview.confirm', { amount: formatAmount(kind, added) }),
              onPress: flow.save,
            }
          : { title: t('transfer.preview.otherFile'), onPress: flow.chooseFile }
      }
    >
      <Summary result={result} />
      <Latest result={result} />
      {leftOut.length > 0 && (
        <Text variant="detail">
          {t('transfer.preview.leftOut', { names: leftOut.map(({ header }) => header).join(', ') })}
        </Text>
      )}
      <Button
        variant="neutral"
        title={t('transfer.preview.changeColumns')}
        disabled={flow.busy}
        onPress={flow.changeColumns}
      />
      <SkippedRows rows={result.skipped} />
      {added > 0 && (
        <ExerciseMatches
          matches={result.exercises}
          disabled={flow.busy}
          onChange={(name, id) => flow.answer({ exercises: { ...choices, [name]: id } })}
        />
      )}
    </StepScreen>
  );
}
