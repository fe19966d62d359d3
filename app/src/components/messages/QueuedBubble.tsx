import { useTranslation } from 'react-i18next';
import { translateMessage } from '../../locales';
import { useAppDispatch } from '../../store/hooks';
import { type QueuedMessage, retryMessage, unqueueMessage } from '../../store/messages/outbox';
import { Button, Row, showError, Text } from '../ui';
import { Bubble } from './Bubble';

/** A message that has not reached the server: waiting its turn, or refused. */
export function QueuedBubble({ message }: { message: QueuedMessage }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clientId, body, hasImage, writtenAt, problem } = message;
  return (
    <Bubble
      body={body}
      image={hasImage ? { waitingName: clientId } : null}
      at={writtenAt}
      state={problem ? 'failed' : 'queued'}
    >
      {problem && (
        <>
          <Text variant="detail" tone="amber">
            {translateMessage(problem)}
          </Text>
          <Row>
            <Button
              compact
              variant="quiet"
              title={t('common.form.discard')}
              onPress={() => dispatch(unqueueMessage(message)).catch(showError)}
            />
            <Button
              compact
              variant="quiet"
              title={t('common.retry')}
              onPress={() => dispatch(retryMessage(clientId)).catch(showError)}
            />
          </Row>
        </>
      )}
    </Bubble>
  );
}
