import type { ChatFrame, SendFrame, ThreadAddress } from '@coachfit/core';
import { ApiError } from '../../services/errors';
import type { Socket } from '../../services/socket';
import { newIdAfter } from '../../utils/ids';
import type { AppThunk } from '../createStore';
import { defineKeptValue } from '../keptValues';
import { dropKeptImage, keepImage, uploadKeptImage } from '../photos/images';

const ACK_TIMEOUT_MS = 15_000;

export interface QueuedMessage extends SendFrame {
  /** Its image waits on this phone, under the message's client id, until `imageKey` is set. */
  hasImage: boolean;
  writtenAt: string;
  /** Why the server refused it. It then waits for the member, and holds nothing up. */
  problem?: string;
}

/** In client id order, which is the order they were written in. */
export const messageQueue = defineKeptValue<QueuedMessage[]>('messageQueue', [], {
  outlivesSignOut: true,
});

const amend = (clientId: string, change: Partial<QueuedMessage>) =>
  messageQueue.update(all =>
    all.map(one => (one.clientId === clientId ? { ...one, ...change } : one)),
  );

export const queueMessage =
  (to: ThreadAddress, content: { body: string } | { pickedUri: string }): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const clientId = newIdAfter(messageQueue.select(getState()).at(-1)?.clientId);
    const hasImage = 'pickedUri' in content;
    if (hasImage) await dispatch(keepImage(clientId, content.pickedUri));
    const message: QueuedMessage = {
      ...to,
      clientId,
      hasImage,
      body: hasImage ? null : content.body,
      imageKey: null,
      writtenAt: new Date().toISOString(),
    };
    await dispatch(messageQueue.update(all => [...all, message]));
  };

export const retryMessage = (clientId: string) =>
  amend(clientId, { problem: undefined, imageKey: null });

export const unqueueMessage =
  ({ clientId, hasImage }: QueuedMessage): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(messageQueue.update(all => all.filter(one => one.clientId !== clientId)));
    if (hasImage) await dispatch(dropKeptImage(clientId));
  };

/** Sends one frame and waits for the server's answer to it. */
function deliver(socket: Socket, frame: SendFrame): Promise<void> {
  return new Promise((resolve, reject) => {
    function settle(error?: ApiError) {
      clearTimeout(timer);
      unlisten();
      if (error) reject(error);
      else resolve();
    }
    const giveUp = () => settle(new ApiError('The message is still queued.', 'offline'));
    const timer = setTimeout(giveUp, ACK_TIMEOUT_MS);
    const unlisten = socket.listen<ChatFrame>({
      onClose: giveUp,
      onFrame(answer) {
        if (!('clientId' in answer) || answer.clientId !== frame.clientId) return;
        const refused = answer.type === 'error';
        settle(refused ? new ApiError(answer.message, 'answered', answer.status) : undefined);
      },
    });
    if (!socket.send({ type: 'message.send', ...frame })) giveUp();
  });
}

/**
 * Sends the queue one message at a time, so that none can overtake another. With no socket, as in
 * the background task, it only uploads their images.
 */
export const sendQueuedMessages =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { socket, account }) => {
    const canSend = socket.isOpen();
    for (const message of messageQueue.select(getState())) {
      const { clientId, threadId, patientId, body, hasImage, problem } = message;
      if (problem) continue;
      try {
        let { imageKey } = message;
        if (hasImage && !imageKey) imageKey = await dispatch(uploadKeptImage(clientId));
        if (account.isClosed) return;
        if (imageKey !== message.imageKey) await dispatch(amend(clientId, { imageKey }));
        if (!canSend) continue;
        await deliver(socket, { clientId, threadId, patientId, body, imageKey });
        await dispatch(unqueueMessage(message));
      } catch (error) {
        if (!(error instanceof ApiError && error.isRefusal)) throw error;
        await dispatch(amend(clientId, { problem: error.message }));
      }
    }
  };
