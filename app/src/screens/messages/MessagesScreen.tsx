import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/Screen';
import { IconButton } from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import { useUser } from '../../store/hooks';
import { useThreads } from '../../store/messages/unread';
import { Conversation } from './Conversation';

export function MessagesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, coachName } = useUser();
  const hasEarlierCoach = useThreads().some(thread => !thread.isOpen);
  return (
    <Conversation
      Frame={TabScreen}
      patientId={id}
      title={t('shell.tabs.MessagesTab')}
      eyebrow={coachName ? t('messages.with', { name: coachName }) : undefined}
      actions={
        hasEarlierCoach && (
          <IconButton
            icon="history"
            variant="raised"
            label={t('messages.all')}
            onPress={() => navigation.navigate('Conversations')}
          />
        )
      }
    />
  );
}
