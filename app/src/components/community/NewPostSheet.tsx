import { newPostSchema } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCreatePostMutation } from '../../store/community/api';
import { useAppDispatch } from '../../store/hooks';
import { uploadImage } from '../../store/photos/images';
import { newId } from '../../utils/ids';
import { ImageSourceButtons } from '../photos/ImageSourceButtons';
import { PictureFrame } from '../photos/Picture';
import { Button, Row, Sheet, showToast, SubmitButton, TextField, useForm } from '../ui';

interface NewPostProps {
  draft?: string;
  onClose(): void;
}

function NewPostForm({ draft = '', onClose }: NewPostProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createPost] = useCreatePostMutation();
  const [clientId] = useState(newId);
  const form = useForm({
    initialValues: { body: draft, photoUri: '' },
    schema: newPostSchema,
    async onSubmit({ body }, { photoUri }) {
      const imageKey = photoUri ? await dispatch(uploadImage(photoUri)) : null;
      await createPost({ body, imageKey, clientId }).unwrap();
      showToast({ tone: 'success', message: t('community.posted') });
      onClose();
    },
  });
  const { photoUri: uri } = form.values;
  return (
    <>
      <TextField
        autoFocus
        multiline
        label={t('community.yourPost')}
        hint={t('community.audience')}
        {...form.field('body')}
      />
      {uri ? (
        <Row gap="md">
          <PictureFrame source={{ uri }} label={t('messages.photo')} style={styles.photo} />
          <Button
            compact
            variant="neutral"
            title={t('community.removePhoto')}
            onPress={() => form.set({ photoUri: '' })}
          />
        </Row>
      ) : (
        <ImageSourceButtons onPicked={photoUri => form.set({ photoUri })} />
      )}
      <SubmitButton form={form} title={t('community.post')} />
    </>
  );
}

export function NewPostSheet(props: NewPostProps) {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('community.newPost')} onClose={props.onClose}>
      <NewPostForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { width: 88, height: 88 } });
