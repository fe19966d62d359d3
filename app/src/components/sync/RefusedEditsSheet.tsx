import type { RecordType, RecordWrite } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateMessage } from '../../locales';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { discardRefusedEdit } from '../../store/records/saveRecords';
import { selectRefusedEdits } from '../../store/records/selectors';
import { recordKey, type RefusedEdit } from '../../store/records/storedRecord';
import { bodyCorrections } from '../body/corrections';
import { workoutCorrections } from '../logger/corrections';
import { nutritionCorrections } from '../nutrition/corrections';
import { Button, Card, Row, Sheet, showError, Text } from '../ui';
import type { Correction, Corrections } from './corrections';
import { useSave } from './useSave';

const CORRECTIONS: Corrections = {
  ...workoutCorrections,
  ...nutritionCorrections,
  ...bodyCorrections,
};

/** The rest come into view as these are dealt with. */
const MOST_SHOWN = 20;

function RefusedEditCard({ edit }: { edit: RefusedEdit }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const save = useSave();
  const [editing, setEditing] = useState(false);
  const { type, id, typed, message } = edit;
  const { Summary, Editor } = (CORRECTIONS[type] ?? {}) as Partial<Correction<RecordType>>;
  const canEdit = typed !== null && Editor !== undefined;

  return (
    <Card variant="well">
      {typed && Summary ? (
        <Summary typed={typed} />
      ) : (
        <Text variant="strong">{t(typed ? 'shell.refused.change' : 'shell.refused.deletion')}</Text>
      )}
      <Text tone="amber">{translateMessage(message)}</Text>
      <Row>
        <Button
          compact
          grow
          variant="neutral"
          title={t('common.form.discard')}
          onPress={() => dispatch(discardRefusedEdit(edit)).catch(showError)}
        />
        <Button
          compact
          grow
          title={t(canEdit ? 'shell.refused.correct' : 'common.retry')}
          onPress={() =>
            canEdit ? setEditing(true) : save([{ type, id, data: typed } as RecordWrite])
          }
        />
      </Row>
      {canEdit && editing && <Editor typed={typed} onClose={() => setEditing(false)} />}
    </Card>
  );
}

/** Shows why the server refused each edit, and offers what was typed for correction. */
export function RefusedEditsSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const edits = useAppSelector(selectRefusedEdits);
  return (
    <Sheet visible title={t('shell.refused.title')} onClose={onClose}>
      {edits.slice(0, MOST_SHOWN).map(edit => (
        <RefusedEditCard key={recordKey(edit.type, edit.id)} edit={edit} />
      ))}
    </Sheet>
  );
}
