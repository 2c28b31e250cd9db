import type { ReactNode } from 'react';

import type { QueryState } from '../database/useQuery';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

type Props<Data> = {
  state: QueryState<Data>;
  /** The heights of the loading placeholder's blocks. */
  blockHeights?: readonly number[];
  /** Wraps the loading and error states, for `children` that render their own layout. */
  renderFrame?: (content: ReactNode) => ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the loading state, the error state with its retry, or `children` with the data. */
export function QueryView<Data>({
  state,
  blockHeights,
  renderFrame = (content) => content,
  children,
}: Props<Data>) {
  if (state.status === 'ready') return children(state.data);
  if (state.status === 'loading') return renderFrame(<Skeleton blockHeights={blockHeights} />);
  return renderFrame(
    <EmptyState
      isCompact
      illustration="error"
      title="This could not be loaded"
      message="Your records have not been changed."
      action={{ label: 'Try again', onPress: state.retry }}
    />,
  );
}
