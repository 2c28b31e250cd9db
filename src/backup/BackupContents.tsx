import { Fragment } from 'react';

import { Divider } from '../components/Divider';
import { ListRow } from '../components/ListRow';
import { SectionHeader } from '../components/SectionHeader';
import { formatFullDate } from '../utils/dateFormat';
import { toLocalDate } from '../utils/localDate';
import { formatCount } from '../utils/text';
import type { Backup } from './backupFormat';

/** What a validated backup holds. */
export function BackupContents({ backup: { exportedAt, cats, foods, photos } }: { backup: Backup }) {
  const ownerFoodCount = foods.filter(({ source, hidden }) => source !== 'builtin' && !hidden).length;
  return (
    <>
      <SectionHeader title={`Backup of ${formatFullDate(toLocalDate(new Date(exportedAt)))}`} />
      {cats.length === 0 && <ListRow icon="paw-outline" title="No cats" />}
      {cats.map(({ profile, weightEntries, meals, bcsEntries }) => (
        <Fragment key={profile.id}>
          <ListRow
            icon="paw-outline"
            title={profile.name}
            subtitle={[
              formatCount(weightEntries.length, 'weigh-in'),
              formatCount(meals.length, 'meal'),
              formatCount(bcsEntries.length, 'score'),
            ].join(' · ')}
            value={profile.archived ? 'Archived' : undefined}
          />
          <Divider />
        </Fragment>
      ))}
      <ListRow icon="restaurant-outline" title="Foods of your own" value={String(ownerFoodCount)} />
      <Divider />
      <ListRow icon="images-outline" title="Photos" value={String(photos.length)} />
    </>
  );
}
