import type { SqlExecutor } from '../database/Database';
import { getStoredValue, setStoredValue } from '../database/keyValues';
import {
  LabelSettings,
  parseLabelSettings,
} from '../formats/labels/labelSettings';

/** One value for all lists, because the label stock and the printer belong to the device. */
const SETTINGS_KEY = 'labelSettings';

export async function getLabelSettings(
  sql: SqlExecutor,
): Promise<LabelSettings> {
  return parseLabelSettings(await getStoredValue(sql, SETTINGS_KEY));
}

export function saveLabelSettings(
  sql: SqlExecutor,
  settings: LabelSettings,
): Promise<void> {
  return setStoredValue(sql, SETTINGS_KEY, settings);
}
