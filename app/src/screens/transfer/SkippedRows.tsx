import type { SkippedRow } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, SectionHeading } from '../../components/ui';
import { translateMessage } from '../../locales';
import { counted } from './amounts';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 50;

export function SkippedRows({ rows }: { rows: SkippedRow[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('transfer.skipped.title', counted(rows.length))} />
      <ListCard>
        {rows.slice(0, shown).map(({ row, reason }) => (
          <ListRow
            key={row}
            title={t('transfer.skipped.row', { row })}
            detail={translateMessage(reason)}
          />
        ))}
      </ListCard>
      {rows.length > shown && (
        <Button
          variant="quiet"
          title={t('transfer.skipped.showMore')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </>
  );
}
