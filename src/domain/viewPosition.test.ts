import { getViewPosition } from './viewPosition';

const IDS = ['a', 'b', 'c', 'd'];

test('a contact in the view has its index and neighbours', () => {
  expect(getViewPosition('b', IDS, [])).toEqual({
    index: 1,
    previousId: 'a',
    nextId: 'c',
  });
});

test('a contact that left the view keeps its neighbours', () => {
  expect(getViewPosition('b', ['a', 'c', 'd'], IDS)).toEqual({
    index: null,
    previousId: 'a',
    nextId: 'c',
  });
});

test('neighbours that left as well are skipped', () => {
  expect(getViewPosition('c', ['a', 'd'], IDS)).toMatchObject({
    previousId: 'a',
    nextId: 'd',
  });
});

test('a contact that was never in the view leads to the first', () => {
  expect(getViewPosition('x', IDS, IDS)).toMatchObject({
    previousId: undefined,
    nextId: 'a',
  });
});
