import { closeScreen } from './closeScreen';
import { EmptyState } from './EmptyState';
import { Sheet } from './Sheet';

/** Replaces a form whose record does not exist, as after a stale link. */
export function MissingRecordSheet({ title, recordName }: { title: string; recordName: string }) {
  return (
    <Sheet title={title}>
      <EmptyState
        illustration="search"
        title={`This ${recordName} is not here`}
        message="It may have been deleted."
        action={{ label: 'Go back', onPress: closeScreen }}
      />
    </Sheet>
  );
}
