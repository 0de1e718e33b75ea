import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithServices } from '../../../dev/testing/renderWithServices';
import { CustomValueView } from './CustomValueView';

it.each([
  [4241.5, '4,241.50'],
  [0.125, '0.125'],
  [12, '12'],
])('shows the number %d as %s', async (value, expectedText) => {
  await renderWithServices(
    await createTestServices(),
    <CustomValueView field={{ type: 'number', choices: [] }} value={value} />,
  );
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
