import { describeDrift, describeRapidLoss } from './noticeText';

const today = '2027-01-10';

describe('describeRapidLoss', () => {
  test('suggests the vet', () => {
    expect(describeRapidLoss('Miso', { weeklyLossPercent: 3.04, isConfirmedByTrend: true })).toEqual({
      title: 'Miso is losing weight quickly',
      message: 'Down about 3% a week, which is fast for a cat. Please speak to your vet.',
    });
  });

  test('also suggests weighing again when the trend does not confirm the loss', () => {
    const { message } = describeRapidLoss('Miso', { weeklyLossPercent: 3, isConfirmedByTrend: false });
    expect(message).toMatch(/your vet\. Scales vary, so weigh again/);
  });
});

describe('describeDrift', () => {
  test('says by how much and since when the weight has risen', () => {
    const drift = { direction: 'gain', changeKg: 0.213, changePercent: 4.73, sinceDate: '2026-09-06' };
    expect(describeDrift('Miso', drift, { unit: 'kg', today }).message).toMatch(
      /^Up about 210 g \(4\.7%\) since Sep 6, 2026\./,
    );
  });

  test('gives a loss in the chosen unit and suggests the vet', () => {
    const drift = { direction: 'loss', changeKg: -0.2, changePercent: -4.2, sinceDate: '2026-09-06' };
    expect(describeDrift('Miso', drift, { unit: 'lb', today }).message).toMatch(
      /^Down about 7\.1 oz \(4\.2%\).*your vet/,
    );
  });
});
