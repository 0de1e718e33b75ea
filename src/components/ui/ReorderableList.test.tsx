import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../../../dev/testing/renderWithUi';
import { ReorderableList, Row } from '.';
import {
  clampTranslation,
  getShiftDirection,
  getTargetIndex,
} from './reorderGeometry';

const ROW_HEIGHTS = [48, 96, 48];

function renderList() {
  const onReorder = jest.fn();
  renderWithUi(
    <ReorderableList
      items={['Tier', 'Company', 'Balance']}
      getKey={name => name}
      getLabel={name => name}
      renderItem={name => <Row title={name} />}
      onReorder={onReorder}
    />,
  );
  return onReorder;
}

function runAction(name: string, actionName: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('the Move down accessibility action moves a row', () => {
  const onReorder = renderList();
  runAction('Reorder Tier', 'moveDown');
  expect(onReorder).toHaveBeenCalledWith(['Company', 'Tier', 'Balance'], 0, 1);
});

test('the first row cannot move up', () => {
  const onReorder = renderList();
  runAction('Reorder Tier', 'moveUp');
  expect(onReorder).not.toHaveBeenCalled();
});

test('the menu of a handle moves a row to the top', () => {
  const onReorder = renderList();
  fireEvent.press(screen.getByRole('button', { name: 'Reorder Balance' }));
  fireEvent.press(screen.getByRole('menuitem', { name: 'Move to top' }));
  expect(onReorder).toHaveBeenCalledWith(['Balance', 'Tier', 'Company'], 2, 0);
});

test.each([
  [0, 47, 0],
  [0, 49, 1],
  [0, 121, 2],
  [0, 999, 2],
  [2, -49, 1],
  [1, -999, 0],
])(
  'row %i dragged by %i lands at index %i',
  (fromIndex, translation, expected) => {
    expect(getTargetIndex(ROW_HEIGHTS, fromIndex, translation)).toBe(expected);
  },
);

test('only the rows that the dragged row passed make room', () => {
  expect([0, 2, 3].map(index => getShiftDirection(index, 1, 2))).toEqual([
    0, -1, 0,
  ]);
});

test('a dragged row stays inside the list', () => {
  expect(clampTranslation(ROW_HEIGHTS, 0, 999)).toBe(144);
});
