import { messageBodyField, type ThreadAddress } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { queueMessage } from '../../store/messages/outbox';
import { useSendTyping } from '../../store/messages/useConversation';
import { ImageSourceButtons } from '../photos/ImageSourceButtons';
import { IconButton, Sheet } from '../ui';
import { Composer } from './Composer';

interface ChatComposerProps {
  to: ThreadAddress;
  draftKey: string;
  draft?: string;
}

export function ChatComposer({ to, draftKey, draft }: ChatComposerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [attaching, setAttaching] = useState(false);
  const close = () => setAttaching(false);
  return (
    <>
      <Composer
        key={draft}
        // A prefilled message leaves alone whatever else was being written.
        draftKey={[draftKey, draft].join('/')}
        label={t('messages.write')}
        rule={messageBodyField}
        initialText={draft}
        onSend={body => dispatch(queueMessage(to, { body }))}
        onTyping={useSendTyping(to.threadId ?? undefined)}
        leading={
          <IconButton
            icon="image"
            label={t('messages.sendPhoto')}
            onPress={() => setAttaching(true)}
          />
        }
      />
      <Sheet visible={attaching} title={t('messages.sendPhoto')} onClose={close}>
        <ImageSourceButtons
          onPicked={pickedUri => dispatch(queueMessage(to, { pickedUri })).then(close)}
        />
      </Sheet>
    </>
  );
}
