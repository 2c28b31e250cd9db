import { useRunAction } from '../../components/useRunAction';
import { useRunGated } from '../../premium/useRunGated';
import { useServices } from '../../services/ServicesContext';
import type { Cat } from '../cat';
import { unarchiveCat } from './archiveCommands';

/** Returns a function that unarchives a cat, through the paywall if the free tier already has one. */
export function useUnarchiveCat(): (cat: Cat) => void {
  const services = useServices();
  const runGated = useRunGated('addCat');
  const runAction = useRunAction();
  return (cat) => runGated(() => void runAction(() => unarchiveCat(services, cat.id)));
}
