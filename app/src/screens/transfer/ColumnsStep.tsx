import {
  COLUMN_CHOICES,
  type ColumnRole,
  columnsProblem,
  type ImportColumn,
  type ImportKind,
  importKindField,
  importKindOf,
} from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, ListCard, ListRow, Segmented, Sheet, Text } from '../../components/ui';
import { translateMessage } from '../../locales';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';

const IGNORE = 'ignore';

const isChoiceOf = (kind: ImportKind, role: ColumnRole | null) =>
  COLUMN_CHOICES[kind].some(choice => choice === role);

export function ColumnsStep({ flow, columns }: { flow: ImportFlow; columns: ImportColumn[] }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(columns.map(({ role }) => role));
  const [kind, setKind] = useState(importKindOf(chosen));
  const [editing, setEditing] = useState({ index: 0, visible: false });
  const otherKind = kind === 'workouts' ? 'measurements' : 'workouts';
  const roles = chosen.map(role =>
    isChoiceOf(otherKind, role) && !isChoiceOf(kind, role) ? null : role,
  );
  const problem = columnsProblem(kind, roles);

  const close = () => setEditing({ ...editing, visible: false });
  const titleOf = (index: number) =>
    columns[index]?.header || t('transfer.columns.untitled', { number: index + 1 });
  const samplesOf = (index: number) =>
    columns[index]?.samples.join(' · ') || t('transfer.columns.empty');
  const labelOf = (role: ColumnRole | null | undefined) =>
    t(role ? `transfer.columns.roles.${role}` : 'transfer.columns.ignore');

  function choose(role: ColumnRole | null) {
    // A role moves to this column from any other that had it.
    setChosen(
      chosen.map((other, index) =>
        index === editing.index ? role : other === role ? null : other,
      ),
    );
    close();
  }

  return (
    <StepScreen
      flow={flow}
      problem={problem ? translateMessage(problem) : undefined}
      action={{
        title: t('transfer.continue'),
        disabled: problem !== null,
        onPress: () => flow.answer({ columns: roles }),
      }}
    >
      <Text tone="soft">{t('transfer.columns.intro')}</Text>
      <Segmented
        label={t('transfer.columns.kind')}
        options={importKindField.options.map(value => ({
          value,
          label: t(`transfer.columns.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <ListCard>
        {roles.map((role, index) => (
          <ListRow
            key={index}
            title={titleOf(index)}
            detail={samplesOf(index)}
            trailing={<Chip label={labelOf(role)} tone={role ? 'mint' : 'muted'} />}
            onPress={() => setEditing({ index, visible: true })}
          />
        ))}
      </ListCard>
      <Sheet visible={editing.visible} onClose={close} title={titleOf(editing.index)}>
        <Text variant="detail">{samplesOf(editing.index)}</Text>
        <ChipGroup<ColumnRole | typeof IGNORE>
          label={titleOf(editing.index)}
          options={[null, ...COLUMN_CHOICES[kind]].map(role => ({
            value: role ?? IGNORE,
            label: labelOf(role),
          }))}
          value={roles[editing.index] ?? IGNORE}
          onChange={value => choose(value === IGNORE ? null : value)}
        />
      </Sheet>
    </StepScreen>
  );
}
