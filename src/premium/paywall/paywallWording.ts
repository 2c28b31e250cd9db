import type { IconName } from '../../components/Icon';
import type { Product, ProductId } from '../../services/billing';
import type { PaywallReason } from './paywallReason';

const MONTHS_PER_YEAR = 12;

type Headline = { title: string; message: string };
type Benefit = { reasons: PaywallReason[]; icon: IconName; title: string; detail: string };

const HEADLINES: Record<PaywallReason, Headline> = {
  addCat: { title: 'Room for every cat', message: 'A second cat needs Premium.' },
  readOnlyCat: { title: 'Keep tracking every cat', message: 'Logging for more than one cat needs Premium.' },
  scanner: { title: 'Scan it, skip the typing', message: 'Scanning barcodes needs Premium.' },
  bcsPhotos: { title: 'See the change', message: 'Body condition photos need Premium.' },
  report: { title: 'Ready for every vet visit', message: 'A second report needs Premium.' },
};

const DEFAULT_HEADLINE: Headline = { title: 'More for your cats', message: 'Four extras, with every plan.' };

const BENEFITS: Benefit[] = [
  {
    reasons: ['addCat', 'readOnlyCat'],
    icon: 'paw-outline',
    title: 'All of your cats',
    detail: 'Each with their own target and chart',
  },
  {
    reasons: ['scanner'],
    icon: 'barcode-outline',
    title: 'Barcode scanning',
    detail: 'Enter a food once, then just scan it',
  },
  {
    reasons: ['bcsPhotos'],
    icon: 'images-outline',
    title: 'Body condition photos',
    detail: 'A photo history beside the scores',
  },
  {
    reasons: ['report'],
    icon: 'document-text-outline',
    title: 'Unlimited vet reports',
    detail: 'A one-page PDF for every visit',
  },
];

export const PLAN_LABELS: Record<ProductId, { name: string; period: string }> = {
  yearly: { name: 'Yearly', period: 'a year' },
  monthly: { name: 'Monthly', period: 'a month' },
  lifetime: { name: 'Lifetime', period: 'once' },
};

export function getHeadline(reason?: PaywallReason): Headline {
  return reason ? HEADLINES[reason] : DEFAULT_HEADLINE;
}

/** Lists what premium adds, starting with the benefit that `reason` asks for. */
export function listBenefits(reason?: PaywallReason): (Benefit & { isRequested: boolean })[] {
  return BENEFITS.map((benefit) => ({
    ...benefit,
    isRequested: benefit.reasons.some((candidate) => candidate === reason),
  })).sort((left, right) => Number(right.isRequested) - Number(left.isRequested));
}

/** "$19.99 a year" or "$49.99 once". */
export function formatPlanPrice({ id, displayPrice }: Product): string {
  return `${displayPrice} ${PLAN_LABELS[id].period}`;
}

export function describeTerms(product: Product): string {
  const renewal = product.id === 'lifetime' ? 'nothing renews' : 'renews until you cancel';
  return `${formatPlanPrice(product)}, ${renewal}. No trial.`;
}

/** The saving of the yearly plan over twelve monthly payments, rounded down, or null under 1%. */
export function calculateYearlySavingPercent(products: readonly Product[]): number | null {
  const yearly = products.find(({ id }) => id === 'yearly');
  const monthly = products.find(({ id }) => id === 'monthly');
  if (!yearly || !monthly) return null;
  const percent = Math.floor(100 - (100 * yearly.amount) / (MONTHS_PER_YEAR * monthly.amount));
  return percent >= 1 ? percent : null;
}
