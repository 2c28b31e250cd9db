import { useTabCat } from '../cats/CatsContext';
import { QueryView } from '../components/QueryView';
import { ScreenBody } from '../components/ScreenBody';
import { WeightOverview } from './chart/WeightOverview';
import { WeightEntryList } from './list/WeightEntryList';
import { useWeightHistory } from './useWeightHistory';
import { WeightAlerts } from './WeightAlerts';

/** The readout, the range control, the chart, the figures and two rows. */
const PLACEHOLDER_HEIGHTS = [84, 48, 240, 96, 48, 48];

export function WeightScreen() {
  const cat = useTabCat();
  const state = useWeightHistory(cat.id);
  return (
    <ScreenBody layout="fixed">
      <QueryView state={state} blockHeights={PLACEHOLDER_HEIGHTS}>
        {(history) => (
          <WeightEntryList
            key={cat.id}
            cat={cat}
            entries={history.entries}
            header={
              <>
                <WeightAlerts cat={cat} />
                <WeightOverview cat={cat} history={history} />
              </>
            }
          />
        )}
      </QueryView>
    </ScreenBody>
  );
}
