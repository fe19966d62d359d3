import { IMPORT_QUESTIONS, type ImportNeeds, type ImportOptions } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, Stack, Text } from '../../components/ui';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';

/** Nothing is chosen in advance: a unit accepted unread would spoil every value. */
export function QuestionsStep({ flow, reply }: { flow: ImportFlow; reply: ImportNeeds }) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<ImportOptions>({});
  const questions = reply.needs.filter(need => need !== 'columns');
  return (
    <StepScreen
      flow={flow}
      action={{
        title: t('transfer.continue'),
        disabled: questions.some(question => !answers[question]),
        onPress: () => flow.answer(answers),
      }}
    >
      <Text tone="soft">{t('transfer.questions.intro')}</Text>
      {questions.map(question => (
        <Card key={question} gap="md">
          <Stack gap="xs">
            <Text variant="heading">{t(`transfer.questions.${question}`)}</Text>
            <Text variant="detail">
              {t('transfer.questions.example', { value: reply.examples[question] ?? '' })}
            </Text>
          </Stack>
          <ChipGroup
            label={t(`transfer.questions.${question}`)}
            options={IMPORT_QUESTIONS[question].map(value => ({
              value,
              label: t(`transfer.questions.answers.${value}`),
            }))}
            value={answers[question] ?? null}
            onChange={value => setAnswers({ ...answers, [question]: value })}
          />
        </Card>
      ))}
    </StepScreen>
  );
}
