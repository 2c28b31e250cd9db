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
import { useWeightUnit } from '../settings/useWeightUnit';
import { formatShortDate } from '../utils/dateFormat';
import { formatWeight } from '../utils/units';
import { describeWeightChange } from './weightChange';
import { listWeightEntries } from './weightRepository';

/** The latest weight and its change, on Today. */
export function LatestWeightRow({ cat }: { cat: Cat }) {
  const unit = useWeightUnit();
  const today = useToday();
  const isEditable = useIsCatEditable(cat);
  const state = useQuery(useCallback((reader: Reader) => listWeightEntries(reader, cat.id, 2), [cat.id]));

  return (
    <QueryView state={state} blockHeights={[30]}>
      {([latest, previous]) =>
        latest && (
          <ListRow
            icon="scale-outline"
            title={formatWeight(latest.weightKg, unit)}
            subtitle={
              previous
                ? describeWeightChange(previous, latest.weightKg, unit, today)
                : `First weigh-in · ${formatShortDate(latest.date, today)}`
            }
            onPress={() => router.navigate('/weight')}
            action={
              isEditable && (
                <Button
                  variant="text"
                  icon="add"
                  label="Log weight"
                  onPress={() => router.navigate('/log-weight')}
                />
              )
            }
          />
        )
      }
    </QueryView>
  );
}
