import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '../components/EmptyState';
import { MissingRecordSheet } from '../components/MissingRecordSheet';
import { Sheet } from '../components/Sheet';
import { ReadOnlyGuard } from '../premium/ReadOnlyGuard';
import type { Cat } from './cat';
import { useCats, useSelectedCat } from './CatsContext';

type Props = {
  title: string;
  /** Defaults to the cat that is selected when the screen opens. */
  catId?: string;
  children: (cat: Cat) => ReactNode;
};

/** Binds an entry form to one cat, and replaces the form if that cat is missing or read-only. */
export function EditableCatGate({ title, catId, children }: Props) {
  const cats = useCats();
  const [initialCatId] = useState(useSelectedCat()?.id);
  const cat = cats.find(({ id }) => id === (catId ?? initialCatId));

  if (cat) {
    return (
      <ReadOnlyGuard key={cat.id} title={title} cat={cat}>
        {children(cat)}
      </ReadOnlyGuard>
    );
  }
  if (catId !== undefined) return <MissingRecordSheet title={title} recordName="cat" />;
  return (
    <Sheet title={title}>
      <EmptyState
        illustration="welcome"
        title="Add your cat first"
        action={{ label: 'Add your cat', onPress: () => router.replace('/cat-editor') }}
      />
    </Sheet>
  );
}
