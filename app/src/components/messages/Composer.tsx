import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { z } from 'zod';
import { layout } from '../../theme';
import { IconButton, Notice, Row, TextField, useForm } from '../ui';

interface ComposerProps {
  label: string;
  rule: z.ZodType<string>;
  initialText?: string;
  /** If it throws, the text stays. */
  onSend(text: string): Promise<unknown>;
  onTyping?(): void;
  /** A control before the field. */
  leading?: ReactNode;
}

/** A phone's field grows with its text by itself. A browser's must be told its height. */
const rowsFor = (text: string) =>
  Platform.OS === 'web'
    ? Math.min(5, text.split('\n').length + Math.floor(text.length / 34))
    : undefined;

/** The line at the foot of a conversation, for messages and comments. */
export function Composer({
  label,
  rule,
  initialText = '',
  onSend,
  onTyping,
  leading,
}: ComposerProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { text: initialText },
    schema: z.object({ text: rule }),
    async onSubmit({ text }) {
      await onSend(text);
      form.reset({ text: '' });
    },
  });
  const field = form.field('text');
  return (
    <>
      <Notice tone="error" message={form.error ?? field.error} />
      <Row gap="xs" align="flex-end">
        {leading}
        <TextField
          grow
          hideLabel
          multiline
          numberOfLines={rowsFor(field.value)}
          label={label}
          placeholder={label}
          value={field.value}
          onChange={text => {
            field.onChange(text);
            onTyping?.();
          }}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="solid"
          label={t('messages.send')}
          disabled={form.submitting || field.value.trim() === ''}
          onPress={form.submit}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: layout.target, maxHeight: 140 } });
