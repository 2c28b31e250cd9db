import { useCallback, useState } from 'react';

import type { Point } from './plot';

/** Holds the index of the selected element of `points`. A new `points` array clears it. */
export function usePointSelection(points: readonly Point[] | undefined) {
  const [selection, setSelection] = useState<{ points: typeof points; index: number } | null>(null);
  return {
    selectedIndex: selection && selection.points === points ? selection.index : null,
    selectIndex: useCallback((index: number) => setSelection({ points, index }), [points]),
    clearSelection: () => setSelection(null),
  };
}
