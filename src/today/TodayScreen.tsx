import { router } from 'expo-router';
import { useCallback } from 'react';

import { LatestBcsRow } from '../bcs/LatestBcsRow';
import { getDailyTarget } from '../calories/targetRepository';
import { useTabCat } from '../cats/CatsContext';
import { PlanNotices } from '../cats/PlanNotices';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { QueryView } from '../components/QueryView';
import { ScreenBody } from '../components/ScreenBody';
import type { Reader } from '../database/statements';
import { useQuery } from '../database/useQuery';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { useToday } from '../services/useToday';
import { LatestWeightRow } from '../weight/LatestWeightRow';
import { WeightAlerts } from '../weight/WeightAlerts';

export function TodayScreen() {
  const cat = useTabCat();
  const today = useToday();
  const state = useQuery(
    useCallback((reader: Reader) => getDailyTarget(reader, cat.id, today), [cat.id, today]),
  );
  return (
    <ScreenBody>
      <QueryView state={state}>
        {(target) => (
          <Button
            variant="text"
            label={`Target ${target?.kcalTarget} kcal`}
            onPress={() => router.navigate('/calorie-target')}
          />
        )}
      </QueryView>
      <WeightAlerts cat={cat} />
      <PlanNotices cat={cat} />
      <Divider />
      <LatestWeightRow cat={cat} />
      <Divider />
      <LatestBcsRow cat={cat} />
      <ReminderOffer />
    </ScreenBody>
  );
}
