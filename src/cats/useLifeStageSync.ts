import { useEffect } from 'react';

import { useRunAction } from '../components/useRunAction';
import { useServices } from '../services/ServicesContext';
import { useToday } from '../services/useToday';
import { useCats } from './CatsContext';
import { advanceLifeStages } from './lifeStageChanges';

/** Keeps automatic life stages current when the date changes or cats are restored. */
export function useLifeStageSync(): void {
  const { database } = useServices();
  const today = useToday();
  const cats = useCats();
  const runAction = useRunAction();
  useEffect(() => {
    void runAction(() => advanceLifeStages(database, today), 'The life stage could not be updated.');
  }, [database, today, cats, runAction]);
}
