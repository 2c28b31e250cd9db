import type { ComponentProps } from 'react';

import type { Notice } from '../components/Notice';
import type { StoreOutcome } from './storeRequests';

type Wording = { tone: ComponentProps<typeof Notice>['tone']; title: string; message: string };

export const OUTCOME_WORDING: Record<StoreOutcome, Wording> = {
  purchased: { tone: 'info', title: 'Premium is active', message: 'Thank you for supporting Tabbyweight.' },
  restored: { tone: 'info', title: 'Purchase restored', message: 'Premium is active on this phone.' },
  nothingToRestore: {
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'This store account has no active purchase. Check that it is the one you paid with.',
  },
  cancelled: { tone: 'neutral', title: 'Purchase cancelled', message: 'You have not been charged.' },
  pending: {
    tone: 'neutral',
    title: 'Waiting for approval',
    message: 'Once the store confirms the payment, Premium starts when you next open the app.',
  },
  refused: {
    tone: 'danger',
    title: 'The store declined the purchase',
    message: 'Check the payment method in your store account, then try again.',
  },
  timeout: {
    tone: 'warning',
    title: 'The store is taking too long',
    message: 'Please try again in a moment.',
  },
  purchaseTimeout: {
    tone: 'warning',
    title: 'The store has not answered yet',
    message: 'If you have paid, Premium starts when you next open the app. Otherwise, try again.',
  },
  unreachable: {
    tone: 'warning',
    title: 'The store cannot be reached',
    message: 'Check your connection and try again.',
  },
  unavailable: {
    tone: 'neutral',
    title: 'The store is not available',
    message: 'Premium cannot be bought or restored in this version of the app.',
  },
  notSaved: {
    tone: 'warning',
    title: 'Your purchase is safe',
    message: 'It could not be saved on this phone. Free some space, then choose Restore purchase.',
  },
};
