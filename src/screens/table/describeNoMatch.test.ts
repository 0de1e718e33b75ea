import { createTestList } from '../../../dev/testing/TestList';
import { DEFAULT_VIEW_STATE, ViewState } from '../../domain/view';
import { describeNoMatch } from './describeNoMatch';

describe('describeNoMatch', () => {
  it.each<[Partial<ViewState>, string]>([
    [{ quickText: 'zanzibar' }, 'Nobody in Work has “zanzibar” in any field.'],
    [
      { quickText: 'x', quickFieldKey: 'city', markedOnly: true },
      'Nobody in Work is marked and has “x” in City.',
    ],
    [{ groupId: 'deleted' }, 'The group that was showing has been deleted.'],
  ])('names the filters %j', async (changes, expectedText) => {
    const schema = await (await createTestList()).getSchema();

    expect(describeNoMatch(schema, { ...DEFAULT_VIEW_STATE, ...changes })).toBe(
      expectedText,
    );
  });
});
