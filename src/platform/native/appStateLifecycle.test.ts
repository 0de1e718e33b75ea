import { AppState, type AppStateStatus } from 'react-native';
import { appStateLifecycle } from './appStateLifecycle';

function collectReports(states: AppStateStatus[]): boolean[] {
  const reports: boolean[] = [];
  appStateLifecycle.subscribe(isForeground => reports.push(isForeground));
  const [, changeState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  states.forEach(changeState);
  return reports;
}

test('reports leaving and returning', () => {
  expect(collectReports(['inactive', 'background', 'active'])).toEqual([
    false,
    true,
  ]);
});

test('ignores a system alert', () => {
  expect(collectReports(['inactive', 'active'])).toEqual([]);
});
