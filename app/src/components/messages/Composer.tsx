import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { useAppDispatch } from '../../store/hooks';
import { keepDraft, readDraft } from '../../store/messages/drafts';
import { layout } from '../../theme';
import { explainAndReport } from '../../utils/errorMessage';
import { IconButton, Notice, Row, showError, TextField } from '../ui';

interface ComposerProps {
  label: string;
  rule: z.ZodType<string>;
  /** Names the place where typed text waits while the member is away from the screen. */
  draftKey: string;
  initialText?: string;
  /** If it throws, the text stays. */
  onSend(text: string): Promise<unknown>;
  onTyping?(): void;
  /** A control before the field. */
  leading?: ReactNode;
}

/** The line at the foot of a conversation, for messages and comments. */
export function Composer({
  label,
  rule,
  draftKey,
  initialText = '',
  onSend,
  onTyping,
  leading,
}: ComposerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(initialText);
  const [problem, setProblem] = useState<string>();
  const [isSending, setIsSending] = useState(false);
  // A keystroke or a second tap can arrive before the next drawing.
  const latest = useRef({ text, isSending, prefill: initialText }).current;

  useFocusEffect(
    useCallback(() => {
      latest.text = dispatch(readDraft(draftKey)) ?? latest.prefill;
      setText(latest.text);
    }, [dispatch, draftKey, latest]),
  );

  function change(typed: string) {
    latest.text = typed;
    latest.prefill = '';
    setText(typed);
    setProblem(undefined);
    dispatch(keepDraft(draftKey, typed)).catch(showError);
  }

  async function send() {
    if (latest.isSending) return;
    latest.isSending = true;
    setIsSending(true);
    const sent = latest.text;
    try {
      await onSend(rule.parse(sent));
      // Whatever was typed meanwhile begins the next one.
      change(latest.text.startsWith(sent) ? latest.text.slice(sent.length) : latest.text);
    } catch (thrown) {
      setProblem(explainAndReport(thrown));
    }
    latest.isSending = false;
    setIsSending(false);
  }

  return (
    <>
      <Notice tone="error" message={problem} />
      <Row gap="xs" align="flex-end">
        {leading}
        <TextField
          grow
          hideLabel
          multiline
          label={label}
          placeholder={label}
          value={text}
          onChange={typed => {
            change(typed);
            onTyping?.();
          }}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="solid"
          label={t('messages.send')}
          disabled={isSending || text.trim() === ''}
          onPress={send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: layout.target, maxHeight: 140, lineHeight: 22 },
});
