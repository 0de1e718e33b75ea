import { fireEvent, screen } from '@testing-library/react-native';
import { createContext, useContext, type ReactNode } from 'react';
import {
  renderWithUi,
  setWindowWidth,
} from '../../../dev/testing/renderWithUi';
import {
  Button,
  MenuButton,
  Sheet,
  Text,
  TextField,
  useDialogs,
  useOverlay,
} from '.';

const NameContext = createContext('missing');

function ContextValue() {
  return <Text>{useContext(NameContext)}</Text>;
}

function ConfirmButton() {
  const { confirm } = useDialogs();
  return (
    <Button
      label="Reset"
      onPress={() => confirm({ title: 'Reset columns?', confirmLabel: 'Yes' })}
    />
  );
}

function ColumnsSheet({ children }: { children: ReactNode }) {
  const sheet = useOverlay();
  return (
    <NameContext value="Work">
      <Button label="Open" {...sheet.triggerProps} />
      <Sheet title="Columns" {...sheet.overlayProps}>
        {children}
      </Sheet>
    </NameContext>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openSheet(children: ReactNode) {
  renderWithUi(<ColumnsSheet>{children}</ColumnsSheet>);
  pressButton('Open');
}

describe.each([390, 1440])('at width %i', width => {
  beforeEach(() => setWindowWidth(width));

  test('the content of a sheet keeps the context of its caller', () => {
    openSheet(<ContextValue />);
    expect(screen.getByText('Work')).toBeOnTheScreen();
  });

  test('Done removes the sheet', () => {
    openSheet(<ContextValue />);
    pressButton('Done');
    expect(
      screen.queryByText('Columns', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('a resize keeps the text typed in a sheet', () => {
    openSheet(<TextField label="Name" />);
    const input = screen.getByLabelText('Name');
    setWindowWidth(width === 390 ? 1440 : 390);
    expect(screen.getByLabelText('Name') === input).toBe(true);
  });

  test('cancelling a dialog above a sheet leaves the sheet open', () => {
    openSheet(<ConfirmButton />);
    pressButton('Reset');
    pressButton('Cancel');
    expect(screen.getByRole('heading', { name: 'Columns' })).toBeOnTheScreen();
  });

  test('a menu item runs after the menu is removed', () => {
    const onPress = jest.fn(() => screen.queryAllByRole('menuitem').length);
    renderWithUi(
      <MenuButton label="More" items={[{ label: 'Share', onPress }]} />,
    );
    pressButton('More');
    fireEvent.press(screen.getByRole('menuitem', { name: 'Share' }));
    expect(onPress.mock.results).toEqual([{ type: 'return', value: 0 }]);
  });
});
