import fc from 'fast-check';

import { buildSearchText, splitSearchTerms } from './searchText';

describe('splitSearchTerms', () => {
  test.each([
    ['Chicken PÂTÉ', ['chicken', 'pate']],
    ["Hill's", ['hills']],
    ['Hill’s c/d', ['hills', 'cd']],
    ['Grain-Free (Beef, Liver)', ['grain', 'free', 'beef', 'liver']],
    ['N&D Boar & Apple', ['n', 'and', 'd', 'boar', 'and', 'apple']],
    ['Fjærkre Süß', ['fjaerkre', 'suss']],
    ['Sterilized', ['sterilised']],
    ['95% a_b', ['95%', 'a_b']],
    ['Курица 鶏肉', ['курица', '鶏肉']],
    ['  ', []],
  ])('splits %j into %j', (text, expected) => {
    expect(splitSearchTerms(text)).toEqual(expected);
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const terms = splitSearchTerms(text);
        expect(splitSearchTerms(terms.join(' '))).toEqual(terms);
      }),
    );
  });
});

describe('buildSearchText', () => {
  test('delimits the brand, name and type terms with spaces', () => {
    expect(buildSearchText({ brand: "Hill's", name: 'Pâté', type: 'wet' })).toBe(' hills pate wet ');
  });
});
