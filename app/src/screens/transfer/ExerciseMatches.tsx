import { type ExerciseMatch, KEEP_AS_CUSTOM } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExercisePickerSheet } from '../../components/exercises/ExercisePickerSheet';
import { ListCard, ListRow, MenuSheet, SectionHeading, Text } from '../../components/ui';
import { formatAmount } from './amounts';

interface ExerciseMatchesProps {
  matches: ExerciseMatch[];
  disabled: boolean;
  onChange: (name: string, exerciseId: string) => void;
}

export function ExerciseMatches({ matches, disabled, onChange }: ExerciseMatchesProps) {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const [sheet, setSheet] = useState<'menu' | 'picker' | null>(null);
  const close = (closing: typeof sheet) => setSheet(open => (open === closing ? null : open));
  if (matches.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('transfer.preview.exercises')} />
      <Text variant="detail">{t('transfer.preview.exercisesHint')}</Text>
      <ListCard>
        {matches.map(({ match, sets, name: title }, index) => (
          <ListRow
            key={index}
            icon={match ? 'link' : 'plus'}
            tone={match ? 'mint' : 'slate'}
            title={title}
            detail={
              match ? t('transfer.preview.matchedTo', match) : t('transfer.preview.newExercise')
            }
            trailing={<Text variant="detail">{formatAmount('workouts', sets)}</Text>}
            disabled={disabled}
            onPress={() => {
              setName(title);
              setSheet(match ? 'menu' : 'picker');
            }}
          />
        ))}
      </ListCard>
      <MenuSheet
        visible={sheet === 'menu'}
        onClose={() => close('menu')}
        title={name}
        actions={[
          {
            icon: 'swap',
            label: t('transfer.preview.otherExercise'),
            onPress: () => setSheet('picker'),
          },
          {
            icon: 'plus',
            label: t('transfer.preview.keepAsCustom'),
            onPress: () => onChange(name, KEEP_AS_CUSTOM),
          },
        ]}
      />
      <ExercisePickerSheet
        visible={sheet === 'picker'}
        onClose={() => close('picker')}
        title={t('transfer.preview.countAs', { name })}
        onPick={({ id }) => onChange(name, id)}
      />
    </>
  );
}
