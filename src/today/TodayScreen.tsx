import { router } from 'expo-router';
import { useState } from 'react';

import { LatestBcsRow } from '../bcs/LatestBcsRow';
import type { Cat } from '../cats/cat';
import { useTabCat } from '../cats/CatsContext';
import { PlanNotices } from '../cats/PlanNotices';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { ListRow } from '../components/ListRow';
import { QueryView } from '../components/QueryView';
import { ScreenBody } from '../components/ScreenBody';
import { useDayLog } from '../meals/useDayLog';
import { useIsCatEditable } from '../premium/useGates';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { useToday } from '../services/useToday';
import { useIsLargeText } from '../theme/useIsLargeText';
import { formatShortDate } from '../utils/dateFormat';
import type { LocalDate } from '../utils/localDate';
import { LatestWeightRow } from '../weight/LatestWeightRow';
import { WeightAlerts } from '../weight/WeightAlerts';
import { CalorieSummary, RING_SIZE } from './CalorieSummary';
import { DateToolbar } from './DateToolbar';
import { MealList } from './MealList';
import { UnusualTargetNotice } from './UnusualTargetNotice';

/** These describe the cat as it is now, so an earlier day omits them. */
function CurrentStatus({ cat }: { cat: Cat }) {
  return (
    <>
      <WeightAlerts cat={cat} />
      <PlanNotices cat={cat} />
      <Divider />
      <LatestWeightRow cat={cat} />
      <Divider />
      <LatestBcsRow cat={cat} />
    </>
  );
}

function DayView({ cat, today }: { cat: Cat; today: LocalDate }) {
  const [date, setDate] = useState(today);
  const isEditable = useIsCatEditable(cat);
  const isLargeText = useIsLargeText();
  const state = useDayLog(cat.id, date);
  const isToday = date === today;

  // Without `date`, the meal takes the current date, also if midnight passes while a food is being chosen.
  const params = isToday ? { catId: cat.id } : { catId: cat.id, date };
  const logMealLabel = isToday ? 'Log meal' : `Log meal for ${formatShortDate(date, today)}`;
  const logMealButton = (
    <Button
      icon="add"
      label={isLargeText ? 'Log meal' : logMealLabel}
      aria-label={logMealLabel}
      onPress={() => router.navigate({ pathname: '/log-meal', params })}
    />
  );

  return (
    <>
      <DateToolbar date={date} minimumDate={cat.birthDate} today={today} onChange={setDate} />
      <ScreenBody footer={isEditable && logMealButton}>
        <QueryView state={state} blockHeights={[RING_SIZE]}>
          {(dayLog) => (
            <>
              <CalorieSummary dayLog={dayLog} isToday={isToday} />
              {isToday && <UnusualTargetNotice cat={cat} kcalTarget={dayLog.kcalTarget} />}
            </>
          )}
        </QueryView>
        {isToday ? (
          <CurrentStatus cat={cat} />
        ) : (
          <>
            <Divider />
            <ListRow icon="today-outline" title="Back to today" hasChevron onPress={() => setDate(today)} />
          </>
        )}
        <Divider />
        {state.status === 'ready' && <MealList cat={cat} dayLog={state.data} isToday={isToday} />}
        {state.status === 'ready' && isToday && <ReminderOffer />}
      </ScreenBody>
    </>
  );
}

/** The key returns the view to the current date at midnight and when another cat is selected. */
export function TodayScreen() {
  const cat = useTabCat();
  const today = useToday();
  return <DayView key={`${cat.id} ${today}`} cat={cat} today={today} />;
}
