import { router } from 'expo-router';
import { useCallback } from 'react';

import type { Cat } from '../cats/cat';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { QueryView } from '../components/QueryView';
import type { Reader } from '../database/statements';
import { useQuery } from '../database/useQuery';
import { useIsCatEditable } from '../premium/useGates';
import { useToday } from '../services/useToday';
import { formatShortDate } from '../utils/dateFormat';
import { listBcsEntries } from './bcsRepository';
import { formatScore, getScoreLabel } from './scoreDescriptions';

/** The latest body condition score, on Today. */
export function LatestBcsRow({ cat }: { cat: Cat }) {
  const today = useToday();
  const isEditable = useIsCatEditable(cat);
  const state = useQuery(useCallback((reader: Reader) => listBcsEntries(reader, cat.id, 1), [cat.id]));

  return (
    <QueryView state={state} blockHeights={[30]}>
      {([latest]) => (
        <ListRow
          icon="paw-outline"
          title={latest ? `BCS ${formatScore(latest.score)}` : 'Body condition'}
          subtitle={
            latest
              ? `${getScoreLabel(latest.score)} · ${formatShortDate(latest.date, today)}`
              : 'No score yet'
          }
          onPress={() => router.navigate('/bcs')}
          action={
            isEditable && (
              <Button variant="text" icon="add" label="Log BCS" onPress={() => router.navigate('/log-bcs')} />
            )
          }
        />
      )}
    </QueryView>
  );
}
