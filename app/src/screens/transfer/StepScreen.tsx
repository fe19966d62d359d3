import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Button, Notice, Stack, useBackButton } from '../../components/ui';
import type { ImportFlow } from './useImportFlow';

interface StepScreenProps {
  flow: ImportFlow;
  action?: Pick<ComponentProps<typeof Button>, 'title' | 'icon' | 'onPress' | 'disabled'>;
  /** Why the action cannot be taken yet. */
  problem?: string;
  children: ReactNode;
}

/** One step of an import. Its action, and any failure of it, stay in view at the foot. */
export function StepScreen({ flow, action, problem, children }: StepScreenProps) {
  const { t } = useTranslation();
  const { step, busy, error } = flow;
  const isDeciding = ['columns', 'questions', 'preview'].includes(step.name) && !busy;
  useBackButton(useIsFocused() && isDeciding, flow.restart);
  return (
    <Screen
      title={t('transfer.title')}
      eyebrow={step.name === 'start' ? undefined : step.file.name}
      {...(isDeciding && { onBack: flow.restart })}
      footer={
        action && (
          <Stack gap="sm">
            <Notice tone="error" message={error} />
            <Notice message={problem} />
            <Button {...action} busy={busy} />
          </Stack>
        )
      }
    >
      {children}
    </Screen>
  );
}
