import { nameField } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { aboutYouSchema, aboutYouValues } from '../../components/profile/aboutYou';
import { AboutYouFields, useUnitChoices } from '../../components/profile/AboutYouFields';
import {
  Avatar,
  ListCard,
  ListRow,
  SectionHeading,
  Segmented,
  Sheet,
  showError,
  SubmitButton,
  TextField,
  useForm,
} from '../../components/ui';
import { useAppDispatch, useUser } from '../../store/hooks';
import { updateProfile } from '../../store/session/profile';
import { formatHeight } from '../../utils/format';

function ProfileForm({ onSaved }: { onSaved(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const form = useForm({
    initialValues: { displayName: user.displayName, ...aboutYouValues(user) },
    schema: z.object({ displayName: nameField }).and(aboutYouSchema(user.heightCm)),
    onSubmit: profile => dispatch(updateProfile(profile)).then(onSaved),
  });
  return (
    <>
      <TextField
        label={t('settings.name')}
        hint={t('settings.nameHint')}
        autoComplete="name"
        {...form.field('displayName')}
      />
      {user.role === 'patient' && <AboutYouFields form={form} />}
      <SubmitButton form={form} />
    </>
  );
}

export function ProfileSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { displayName, email, role, coachName, birthYear, heightCm, unitSystem } = useUser();
  const [editing, setEditing] = useState(false);
  const edit = () => setEditing(true);
  const close = () => setEditing(false);
  const isPatient = role === 'patient';

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Avatar name={displayName} size={48} />}
          title={displayName}
          detail={email}
          onPress={edit}
        />
        {coachName !== null && <ListRow title={t('settings.coach')} value={coachName} />}
        {isPatient && (
          <ListRow
            title={t('signIn.birthYear')}
            value={birthYear === null ? t('common.add') : String(birthYear)}
            onPress={edit}
          />
        )}
        {isPatient && (
          <ListRow
            title={t('signIn.height')}
            value={heightCm === null ? t('common.add') : formatHeight(heightCm, unitSystem)}
            onPress={edit}
          />
        )}
      </ListCard>
      <SectionHeading title={t('signIn.units')} />
      <Segmented
        label={t('signIn.units')}
        options={useUnitChoices()}
        value={unitSystem}
        onChange={chosen => dispatch(updateProfile({ unitSystem: chosen })).catch(showError)}
      />
      <Sheet visible={editing} title={t('settings.editProfile')} onClose={close}>
        <ProfileForm onSaved={close} />
      </Sheet>
    </>
  );
}
