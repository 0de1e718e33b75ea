import { useCallback, useState } from 'react';
import { useToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { LabelSettings } from '../../formats/labels/labelSettings';
import { saveLabelSettings } from '../../repositories/LabelSettingsRepository';

export type ChangeSettings = (changes: Partial<LabelSettings>) => void;

/** Holds the settings, and stores each change for the next run. */
export function useLabelSettings(
  storedSettings: LabelSettings,
): [LabelSettings, ChangeSettings] {
  const { database } = useServices();
  const { showError } = useToast();
  const [settings, setSettings] = useState(storedSettings);
  const changeSettings = useCallback<ChangeSettings>(
    changes => {
      const nextSettings = { ...settings, ...changes };
      setSettings(nextSettings);
      saveLabelSettings(database, nextSettings).catch(error =>
        showError(error),
      );
    },
    [database, settings, showError],
  );
  return [settings, changeSettings];
}
