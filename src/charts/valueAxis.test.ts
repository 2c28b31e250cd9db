import { listRoundValues } from './valueAxis';

function listLabels(domain, { height = 200, fontSize = 12 } = {}) {
  return listRoundValues({ domain, height, fontSize, minStep: 0.1 }).map((value) => value.toFixed(1));
}

describe('listRoundValues', () => {
  test('lists the multiples of a round step inside the domain', () => {
    expect(listLabels([4.9, 7.7])).toEqual(['5.0', '5.5', '6.0', '6.5', '7.0', '7.5']);
  });

  test('never steps by less than minStep', () => {
    expect(listLabels([3.88, 4.12])).toEqual(['3.9', '4.0', '4.1']);
  });

  test('takes a larger step when the labels would not fit', () => {
    expect(listLabels([4.9, 7.7], { height: 120, fontSize: 24 })).toEqual(['5.0', '6.0', '7.0']);
  });
});
