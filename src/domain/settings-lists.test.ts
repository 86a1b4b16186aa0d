import { range } from 'es-toolkit';

import { applyListChange } from './settings-lists';

const listName = 'saleCategories';

test.each([
  ['a new item is appended', null, 'Doma', ['Rice', 'Tea', 'Doma']],
  ['a renamed item keeps its index', 'Rice', 'Grain', ['Grain', 'Tea']],
  ['a rename can change only the letter case', 'Rice', 'RICE', ['RICE', 'Tea']],
  ['a null next value removes the item', 'Rice', null, ['Tea']],
  ['a duplicate in another letter case is not added', null, 'tea', ['Rice', 'Tea']],
  ['the rename of a missing item appends the new value', 'Salt', 'Spices', ['Rice', 'Tea', 'Spices']],
])('%s', (_, previousValue, nextValue, expectedValues) => {
  expect(applyListChange(['Rice', 'Tea'], { listName, previousValue, nextValue })).toEqual(expectedValues);
});

test('the last category cannot be removed', () => {
  expect(() => applyListChange(['Rice'], { listName, previousValue: 'Rice', nextValue: null })).toThrow(
    'saleCategories must have 1 to 200 items, got 0',
  );
});

test('a list cannot exceed the limit of the server', () => {
  expect(() =>
    applyListChange(range(200).map(String), { listName, previousValue: null, nextValue: 'Tea' }),
  ).toThrow('got 201');
});
