import { useState, type PropsWithChildren } from 'react';

import type { Cat } from '../cats/cat';
import { useCats } from '../cats/CatsContext';
import { useUnarchiveCat } from '../cats/switcher/useUnarchiveCat';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Sheet } from '../components/Sheet';
import { describeReadOnlyCat } from './gates';
import { useIsCatEditable } from './useGates';
import { useUpgradeAction } from './useUpgradeAction';

type Props = { title: string; cat: Cat };

function ReadOnlySheet({ title, cat }: Props) {
  const upgradeAction = useUpgradeAction('readOnlyCat');
  const unarchiveCat = useUnarchiveCat();
  const action = cat.archived
    ? { label: `Unarchive ${cat.name}`, onPress: () => unarchiveCat(cat) }
    : upgradeAction;
  return (
    <Sheet title={title} footer={<Button {...action} />}>
      <EmptyState
        illustration={cat.archived ? 'backup' : 'premium'}
        title="Read-only"
        message={describeReadOnlyCat(cat)}
      />
    </Sheet>
  );
}

/** Replaces the form in `children` until `cat` is editable. */
export function ReadOnlyGuard({ title, cat, children }: PropsWithChildren<Props>) {
  // An edit form loads `cat` once, so the prop misses an unarchiving.
  const currentCat = useCats().find(({ id }) => id === cat.id) ?? cat;
  const isEditable = useIsCatEditable(currentCat);
  // An open form stays mounted after a lapse, so that nothing typed is lost; its write is refused instead.
  const [wasEditable, setWasEditable] = useState(isEditable);
  if (isEditable && !wasEditable) setWasEditable(true);
  return wasEditable ? children : <ReadOnlySheet title={title} cat={currentCat} />;
}
