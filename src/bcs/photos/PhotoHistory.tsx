import { router } from 'expo-router';
import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Photo } from '../../components/Photo';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { useIsFeatureAllowed } from '../../premium/useGates';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useToday';
import { GUTTER, RADII, SPACING } from '../../theme/tokens';
import { formatShortDate } from '../../utils/dateFormat';
import { hasPhoto, type BcsEntry, type BcsPhotoEntry } from '../bcsEntry';
import { formatScore } from '../scoreDescriptions';
import { LockedPhotosNotice } from './LockedPhotosNotice';

const THUMBNAIL_SIZE = 104;

function Thumbnail({ entry }: { entry: BcsPhotoEntry }) {
  const { files } = useServices();
  const date = formatShortDate(entry.date, useToday());
  return (
    <Touchable
      aria-label={`Open photo of ${date}, score ${entry.score}`}
      onPress={() => router.navigate({ pathname: '/bcs-photo', params: { entryId: entry.id } })}
      style={styles.thumbnail}
    >
      <Photo uri={files.getUri('photos', entry.photoFile)} label={`Photo of ${date}`} style={styles.photo} />
      <AppText variant="control">{formatScore(entry.score)}</AppText>
      <AppText variant="caption" color="textMuted">
        {date}
      </AppText>
    </Touchable>
  );
}

function ThumbnailList({ photoEntries }: { photoEntries: BcsPhotoEntry[] }) {
  if (photoEntries.length === 0) {
    return (
      <AppText variant="label" color="textMuted" style={styles.hint}>
        Photos that you add to a score appear here.
      </AppText>
    );
  }
  return (
    <FlatList
      horizontal
      data={photoEntries}
      renderItem={({ item }) => <Thumbnail entry={item} />}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    />
  );
}

export const PhotoHistory = memo(function PhotoHistory({ entries }: { entries: readonly BcsEntry[] }) {
  const isAllowed = useIsFeatureAllowed('bcsPhotos');
  const photoEntries = entries.filter(hasPhoto);
  return (
    <>
      <SectionHeader title="Photos" />
      {isAllowed ? (
        <ThumbnailList photoEntries={photoEntries} />
      ) : (
        <LockedPhotosNotice isInset hiddenPhotoCount={photoEntries.length} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  hint: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  list: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  thumbnail: { width: THUMBNAIL_SIZE, justifyContent: 'flex-start' },
  photo: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginBottom: SPACING.xs,
    borderRadius: RADII.field,
  },
});
