import { copyAsDraft, type Plan, type PlanContent, type PlanStatusChange } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/navigate';
import {
  useChangePlanStatusMutation,
  useDeletePlanDraftMutation,
} from '../../store/coach/plansApi';
import { usePatient } from '../../store/hooks';
import { newId } from '../../utils/ids';
import { localDay } from '../../utils/useClock';
import { Button, confirm, Row, showError, showToast } from '../ui';
import { CopyToClientSheet } from './CopyToClientSheet';
import { OptionsButton } from './OptionsButton';

interface PlanActionsProps {
  plan: Pick<Plan, 'id' | 'name' | 'status'>;
  readContent: () => PlanContent;
}

/** What a coach can do with a plan, at the foot of its card. */
export function PlanActions({ plan: { id: planId, name, status }, readContent }: PlanActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: patientId } = usePatient();
  const [changeStatus] = useChangePlanStatusMutation();
  const [deleteDraft] = useDeletePlanDraftMutation();
  const [copying, setCopying] = useState<PlanContent>();

  const setStatus = (change: PlanStatusChange) =>
    changeStatus({ patientId, planId, ...change })
      .unwrap()
      .then(
        () => showToast({ message: t(`coach.plans.now.${change.status}`, { name }) }),
        showError,
      );

  function startFromThis() {
    const content = { ...copyAsDraft(readContent(), newId), startDate: localDay() };
    navigation.navigate('PlanBuilder', { planId: newId(), content });
  }

  async function askToDelete() {
    const agreed = await confirm({
      title: t('coach.plans.deleteTitle', { name }),
      message: t('coach.plans.deleteHelp'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) await deleteDraft({ patientId, planId }).unwrap().catch(showError);
  }

  return (
    <Row>
      <Button
        compact
        grow
        variant="secondary"
        icon="edit"
        title={t(status === 'draft' ? 'coach.plans.editDraft' : 'coach.plans.edit')}
        onPress={() => navigation.navigate('PlanBuilder', { planId, content: readContent() })}
      />
      <OptionsButton
        subject={name}
        actions={[
          { icon: 'copy', label: t('coach.plans.duplicate'), onPress: startFromThis },
          { icon: 'share', label: t('coach.copy.title'), onPress: () => setCopying(readContent()) },
          status === 'active' && {
            icon: 'archive',
            label: t('coach.plans.archive'),
            detail: t('coach.plans.archiveHelp'),
            onPress: () => setStatus({ status: 'archived' }),
          },
          status === 'archived' && {
            icon: 'undo',
            label: t('coach.plans.restore'),
            onPress: () => setStatus({ status: 'active' }),
          },
          status === 'draft' && {
            icon: 'trash',
            label: t('coach.plans.delete'),
            destructive: true,
            onPress: askToDelete,
          },
        ]}
      />
      <CopyToClientSheet
        content={copying}
        fromId={patientId}
        onClose={() => setCopying(undefined)}
      />
    </Row>
  );
}
