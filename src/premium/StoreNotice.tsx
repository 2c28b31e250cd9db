import { Notice } from '../components/Notice';
import { useAnnouncement } from '../components/useAnnouncement';
import { OUTCOME_WORDING } from './outcomeWording';
import type { StoreOutcome } from './storeRequests';

/** Shows and announces the outcome of a purchase or a restore. */
export function StoreNotice({ outcome, isInset }: { outcome: StoreOutcome; isInset?: boolean }) {
  const { tone, title, message } = OUTCOME_WORDING[outcome];
  // A `danger` notice announces itself.
  useAnnouncement(tone === 'danger' ? undefined : `${title}. ${message}`);
  return (
    <Notice tone={tone} title={title} isInset={isInset}>
      {message}
    </Notice>
  );
}
