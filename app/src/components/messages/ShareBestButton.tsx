import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/navigate';
import { useIsCoach, usePatient } from '../../store/hooks';
import { NewPostSheet } from '../community/NewPostSheet';
import { Button, MenuSheet } from '../ui';

interface ShareBestButtonProps {
  exerciseName: string;
  result: string;
}

/** Prefills a message or a post about a best. Nothing goes out until the member sends it. */
export function ShareBestButton(best: ShareBestButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCoach = useIsCoach();
  const patientId = usePatient().id;
  const [choosing, setChoosing] = useState(false);
  const [posting, setPosting] = useState(false);
  const draft = t(isCoach ? 'messages.best.answer' : 'messages.best.news', { ...best });
  const write = () => navigation.navigate('Chat', { patientId, draft });

  return (
    <>
      <Button
        compact
        variant="quiet"
        icon={isCoach ? 'messages' : 'share'}
        title={t(isCoach ? 'messages.best.congratulate' : 'messages.best.share')}
        onPress={isCoach ? write : () => setChoosing(true)}
      />
      <MenuSheet
        visible={choosing}
        title={t('messages.best.shareTitle')}
        onClose={() => setChoosing(false)}
        actions={[
          { icon: 'messages', label: t('messages.best.toCoach'), onPress: write },
          {
            icon: 'community',
            label: t('messages.best.toCommunity'),
            onPress: () => setPosting(true),
          },
        ]}
      />
      {posting && <NewPostSheet draft={draft} onClose={() => setPosting(false)} />}
    </>
  );
}
