import { useState, type PropsWithChildren } from 'react';

import type { Cat } from '../cats/cat';
import { EmptyState } from '../components/EmptyState';
import { Sheet } from '../components/Sheet';
import { describeReadOnlyCat } from './gates';
import { useIsCatEditable } from './useGates';

/** Replaces the form in `children` if `cat` is read-only when it opens. */
export function ReadOnlyGuard({ title, cat, children }: PropsWithChildren<{ title: string; cat: Cat }>) {
  const isEditable = useIsCatEditable(cat);
  // An open form survives a lapse, so that nothing typed is lost; its write is refused instead.
  const [wasEditable, setWasEditable] = useState(isEditable);
  if (isEditable && !wasEditable) setWasEditable(true);
  if (wasEditable) return children;
  return (
    <Sheet title={title}>
      <EmptyState illustration="premium" title="Read-only" message={describeReadOnlyCat(cat)} />
    </Sheet>
  );
}
