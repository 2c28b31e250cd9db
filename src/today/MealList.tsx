import { router } from 'expo-router';

import type { Cat } from '../cats/cat';
import { AppText } from '../components/AppText';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { SectionHeader } from '../components/SectionHeader';
import { SwipeableRow } from '../components/SwipeableRow';
import type { DayLog } from '../meals/dayLog';
import type { Meal } from '../meals/meal';
import { formatGrams, formatKcal } from '../meals/mealText';
import { describeTreatShare, MAX_TREAT_PERCENT } from '../meals/treatShare';
import { useDeleteMeal } from '../meals/useDeleteMeal';
import { useIsCatEditable } from '../premium/useGates';
import { useServices } from '../services/ServicesContext';
import { formatTime } from '../utils/dateFormat';

function MealRow({ meal, isEditable }: { meal: Meal; isEditable: boolean }) {
  const { locale } = useServices();
  const deleteMeal = useDeleteMeal();
  const time = formatTime(meal.time, locale.uses24HourClock);
  const editProps = isEditable && {
    onPress: () => router.navigate({ pathname: '/meal-amount', params: { mealId: meal.id } }),
    onDelete: () => deleteMeal(meal),
  };
  return (
    <SwipeableRow
      title={meal.foodName}
      subtitle={`${time} · ${formatGrams(meal.grams)}${meal.foodType === 'treat' ? ' · Treat' : ''}`}
      value={
        <AppText isStrong isNumeric>
          {formatKcal(meal.kcal)}
        </AppText>
      }
      deleteLabel={`Delete ${meal.foodName} at ${time}`}
      {...editProps}
    />
  );
}

type Props = { cat: Cat; dayLog: DayLog; isToday: boolean };

export function MealList({ cat, dayLog, isToday }: Props) {
  const isEditable = useIsCatEditable(cat);
  const treatShare = describeTreatShare(dayLog);

  if (dayLog.meals.length === 0) {
    const message = isToday
      ? `Log what ${cat.name} eats, and the ring fills up.`
      : `You can still add what ${cat.name} ate.`;
    return (
      <EmptyState
        isCompact
        illustration="meals"
        title={isToday ? 'No meals yet today' : 'No meals on this day'}
        message={isEditable ? message : undefined}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title="Meals"
        trailing={
          treatShare && (
            <AppText variant="label" color="textMuted">
              {treatShare.label}
            </AppText>
          )
        }
      />
      {treatShare?.isHigh && (
        <Notice isInset tone="neutral" icon="fish-outline">
          Vets suggest keeping treats to {MAX_TREAT_PERCENT}% of the day’s calories, so that {cat.name} has
          room for complete meals.
        </Notice>
      )}
      {dayLog.meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} isEditable={isEditable} />
      ))}
    </>
  );
}
