import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/navigate';
import { useThreads } from '../../store/messages/unread';
import { useMessages } from '../../store/messages/useConversation';
import { useNow } from '../../utils/useClock';
import { SectionHeading } from '../ui';
import { ThreadRow } from './ThreadRow';

export function LatestMessageCard() {
  const { t } = useTranslation();
  const now = useNow();
  const thread = useThreads().find(({ isOpen }) => isOpen);
  const latest = useMessages(thread?.id).messages.find(one => one.senderId === thread?.coachId);
  if (!thread || !latest) return null;
  return (
    <>
      <SectionHeading title={t('messages.fromCoach')} />
      <ThreadRow thread={thread} quote={latest} now={now} onPress={() => openTab('MessagesTab')} />
    </>
  );
}
