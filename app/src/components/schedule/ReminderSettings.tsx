import type { ProfileChange } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useUser } from '../../store/hooks';
import { updateProfile } from '../../store/session/profile';
import { Card, ListCard, SectionHeading, showError, ToggleRow } from '../ui';
import { AccessNotice } from './AccessNotice';
import { LeadTimeField } from './LeadTimeField';

/** Reminders go to the patient alone, so a coach has only messages to choose about. */
const TOGGLES = {
  patient: ['notifyWorkouts', 'notifyActivities', 'notifyAppointments', 'notifyMessages'],
  coach: ['notifyMessages'],
} as const;
const COACH_GAPS = ['unasked', 'denied', 'pageOnly'] as const;

/** The reminder lead time and notification toggles in Settings. */
export function ReminderSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const isPatient = user.role === 'patient';
  const change = (profile: ProfileChange) => dispatch(updateProfile(profile)).catch(showError);
  return (
    <>
      <SectionHeading title={t('schedule.notifications')} />
      <AccessNotice only={isPatient ? undefined : COACH_GAPS} />
      <ListCard>
        {TOGGLES[user.role].map(name => (
          <ToggleRow
            key={name}
            label={t(`schedule.toggles.${name}`)}
            value={user[name]}
            onChange={value => change({ [name]: value })}
          />
        ))}
      </ListCard>
      {isPatient && (
        <Card>
          <LeadTimeField
            label={t('schedule.leadTime')}
            hint={t('schedule.leadTimeHelp')}

            value={user.reminderMin}
            onChange={reminderMin => change({ reminderMin })}
          />
        </Card>
      )}
    </>
  );
}
