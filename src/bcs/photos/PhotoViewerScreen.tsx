import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { closeScreen } from '../../components/closeScreen';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import type { Reader } from '../../database/statements';
import { useQuery } from '../../database/useQuery';
import { useIsFeatureAllowed } from '../../premium/useGates';
import { hasPhoto } from '../bcsEntry';
import { getBcsEntry, listBcsEntries } from '../bcsRepository';
import { LockedPhotosNotice } from './LockedPhotosNotice';
import { PhotoPager } from './PhotoPager';

/** Lists the entries with a photo of the cat that `entryId` belongs to. */
async function listPhotoEntries(reader: Reader, entryId: string) {
  const entry = await getBcsEntry(reader, entryId);
  return entry ? (await listBcsEntries(reader, entry.catId)).filter(hasPhoto) : [];
}

/** Shows a cat's photos at full size, starting at the photo of `entryId`. */
export function PhotoViewerScreen() {
  const { entryId = '' } = useLocalSearchParams<{ entryId?: string }>();
  const isAllowed = useIsFeatureAllowed('bcsPhotos');
  const state = useQuery(useCallback((reader: Reader) => listPhotoEntries(reader, entryId), [entryId]));

  return (
    <Page title="Photos" layout="fixed">
      <QueryView state={state} blockHeights={[360, 48]}>
        {(entries) => {
          if (!isAllowed) return <LockedPhotosNotice isInset hiddenPhotoCount={entries.length} />;
          const initialIndex = entries.findIndex(({ id }) => id === entryId);
          if (initialIndex >= 0) return <PhotoPager entries={entries} initialIndex={initialIndex} />;
          return (
            <EmptyState
              illustration="camera"
              title="This photo is not here"
              message="It may have been deleted."
              action={{ label: 'Go back', onPress: closeScreen }}
            />
          );
        }}
      </QueryView>
    </Page>
  );
}
