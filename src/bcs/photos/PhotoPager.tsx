import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampValue } from '../../charts/plot';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Photo } from '../../components/Photo';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/tokens';
import { formatFullDate } from '../../utils/dateFormat';
import type { BcsPhotoEntry } from '../bcsEntry';
import { describeScore } from '../scoreDescriptions';

type Props = { entries: readonly BcsPhotoEntry[]; initialIndex: number };

function PhotoPage({ entry, width, height }: { entry: BcsPhotoEntry; width: number; height: number }) {
  const { files } = useServices();
  return (
    <View style={{ width, height }}>
      <Photo
        uri={files.getUri('photos', entry.photoFile)}
        label={`Photo of ${formatFullDate(entry.date)}`}
        resizeMode="contain"
        style={styles.fill}
        fallback={
          <EmptyState
            illustration="camera"
            title="Photo not available"
            message="Its file is missing. The score is still saved."
          />
        }
      />
    </View>
  );
}

/** Pages through `entries`, newest first, by swipe or by button. */
export function PhotoPager({ entries, initialIndex }: Props) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const listRef = useRef<FlatList<BcsPhotoEntry>>(null);
  const [index, setIndex] = useState(initialIndex);
  const entry = entries[index];

  function showPhoto(photoIndex: number) {
    setIndex(photoIndex);
    listRef.current?.scrollToIndex({ index: photoIndex, animated: false });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        data={entries}
        renderItem={({ item }) => <PhotoPage entry={item} width={width} height={height} />}
        getItemLayout={(_entries, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) =>
          setIndex(clampValue(Math.round(nativeEvent.contentOffset.x / width), [0, entries.length - 1]))
        }
        style={styles.fill}
      />
      <View style={styles.toolbar}>
        <IconButton
          icon="chevron-back"
          label="Newer photo"
          disabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        {entry && (
          <View accessible aria-live="polite" style={styles.fill}>
            <AppText isStrong isCentered>
              {formatFullDate(entry.date)}
            </AppText>
            <AppText isCentered variant="label" color="textMuted">
              {describeScore(entry.score)}
            </AppText>
          </View>
        )}
        <IconButton
          icon="chevron-forward"
          label="Older photo"
          disabled={index === entries.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});
