import { router } from 'expo-router';

import type { DataContext } from '../src/services/dataContext';
import { toLocalDate } from '../src/utils/localDate';
import type { DevServices } from './devServices';
import { createDailySeed, loadScenario, type ScenarioName } from './scenarios/scenarios';
import { seedCat, type CatSeed } from './scenarios/seedCat';
import { setTextScale } from './standIns/textScale';

/** What Playwright reaches as `tabbyweight` in the page. */
export function createDevHandle(services: DevServices & DataContext) {
  return {
    services,
    router,
    setTextScale,
    loadScenario: (name: ScenarioName) => loadScenario(services, name),
    seedDailyCat: (dayCount: number) =>
      seedCat(services, createDailySeed(toLocalDate(services.clock.now()), dayCount)),
    seedCat: (seed: CatSeed) => seedCat(services, seed),
  };
}

declare global {
  var tabbyweight: ReturnType<typeof createDevHandle>;
}
