import { pressControl, renderApp, selectRows } from './renderApp';

export const SCORES = [
  { daysAgo: 40, score: 7 },
  { daysAgo: 7, score: 6, note: 'Less padding' },
];
export const LATEST_ROW = /^6 of 9, Slightly overweight, Sun, Jan 3/;
export const DELETE_LATEST = 'Delete score of Sun, Jan 3';

export function renderTab(seed: object = { scores: SCORES }, options = {}) {
  return renderApp({ url: '/bcs', cats: [seed], ...options });
}

export async function openForm(options = {}) {
  const app = await renderTab({}, options);
  await pressControl('Log BCS');
  return app;
}

export function selectEntries(app) {
  return selectRows(app, 'SELECT date, score, note, photoFile FROM bcsEntries ORDER BY date');
}
