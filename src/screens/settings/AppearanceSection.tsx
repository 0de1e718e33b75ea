import { Option, Section, SegmentedControl } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { Preferences, updatePreferences } from '../../store/preferencesSlice';

const APPEARANCE_OPTIONS: Option<Preferences['appearance']>[] = [
  { value: 'system', label: 'System', icon: 'circle-half-full' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function AppearanceSection() {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.preferences.appearance);
  return (
    <Section title="Appearance" isPlain>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={value}
        onChange={appearance => dispatch(updatePreferences({ appearance }))}
      />
    </Section>
  );
}
