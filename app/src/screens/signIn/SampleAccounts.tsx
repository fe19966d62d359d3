import type { DemoAccounts } from '@coachfit/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListCard, ListRow, SectionHeading, showError, Stack } from '../../components/ui';
import { translateMessage } from '../../locales';
import { reportError } from '../../services/crashReports';
import { useAppDispatch } from '../../store/hooks';
import { fetchSampleAccounts } from '../../store/session/lifecycle';

/** The demo's people. A real program has no such route, so nothing is shown. */
export function SampleAccounts({ onChoose }: { onChoose(email: string): Promise<void> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [accounts, setAccounts] = useState<DemoAccounts['accounts']>([]);
  useEffect(() => {
    dispatch(fetchSampleAccounts()).then(reply => setAccounts(reply.accounts), reportError);
  }, [dispatch]);

  if (accounts.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionHeading title={t('signIn.samples')} />
      <ListCard>
        {accounts.map(({ email, displayName, about }) => (
          <ListRow
            key={email}
            leading={<Avatar name={displayName} />}
            title={displayName}
            detail={translateMessage(about)}
            onPress={() => onChoose(email).catch(showError)}
          />
        ))}
      </ListCard>
    </Stack>
  );
}
