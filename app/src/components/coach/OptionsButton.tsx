import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type MenuAction, MenuSheet } from '../ui';

interface OptionsButtonProps {
  /** What the options are for: a plan, a week or a day. */
  subject: string;
  actions: readonly (MenuAction | false)[];
}

export function OptionsButton({ subject, actions }: OptionsButtonProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more"
        variant="raised"
        label={t('coach.options', { subject })}
        onPress={() => setOpen(true)}
      />
      <MenuSheet visible={open} onClose={() => setOpen(false)} title={subject} actions={actions} />
    </>
  );
}
