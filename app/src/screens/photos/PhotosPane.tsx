import { groupBy, POSES } from '@coachfit/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { usePaneListProps } from '../../components/Pane';
import { AddPhotoSheet } from '../../components/photos/AddPhotoSheet';
import { PhotoSheet } from '../../components/photos/PhotoSheet';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { SideBySide } from '../../components/SideBySide';
import { WhenLoaded } from '../../components/sync';
import { Button, EmptyState, Row, SectionHeading, Stack } from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import { useAppSelector, useIsCoach } from '../../store/hooks';
import { type Photo, selectPhotos } from '../../store/photos/photos';
import { formatRelativeDay } from '../../utils/format';
import { useToday } from '../../utils/useClock';

const byPose = (a: Photo, b: Photo) => POSES.indexOf(a.pose) - POSES.indexOf(b.pose);

export function PhotosPane() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCoach = useIsCoach();
  const today = useToday();
  const photos = useAppSelector(selectPhotos);
  const days = useMemo(() => [...groupBy(photos, photo => photo.date)], [photos]);
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = photos.find(photo => photo.id === openId);
  const add = { label: t('photos.add'), onPress: () => setAdding(true) };

  return (
    <>
      <FlatList
        {...usePaneListProps()}
        data={days}
        keyExtractor={([date]) => date}
        initialNumToRender={4}
        ListHeaderComponent={
          photos.length > 0 ? (
            <SideBySide>
              {!isCoach && <Button grow icon="camera" title={add.label} onPress={add.onPress} />}
              <Button
                grow
                variant="secondary"
                icon="compare"
                title={t('photos.compare')}
                onPress={() => navigation.navigate('ComparePhotos')}
              />
            </SideBySide>
          ) : null
        }
        ListEmptyComponent={
          <WhenLoaded>
            <EmptyState
              icon="camera"
              title={t('photos.empty')}
              message={t(isCoach ? 'photos.emptyCoach' : 'photos.emptyHelp')}
              action={isCoach ? undefined : add}
            />
          </WhenLoaded>
        }
        renderItem={({ item: [date, ofDay] }) => (
          <Stack gap="sm">
            <SectionHeading title={formatRelativeDay(date, today)} />
            <Row wrap gap="xs" align="flex-start">
              {[...ofDay].sort(byPose).map(photo => (
                <PhotoTile key={photo.id} photo={photo} onPress={() => setOpenId(photo.id)} />
              ))}
            </Row>
          </Stack>
        )}
      />
      {adding && <AddPhotoSheet photos={photos} onClose={() => setAdding(false)} />}
      {opened && <PhotoSheet photo={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
