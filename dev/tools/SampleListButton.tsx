import { useNavigation } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { MenuButton, useToast } from '../../src/components/ui';
import { useServices } from '../../src/context/ServicesContext';
import { formatCount } from '../../src/domain/locale';
import { createThemedStyles } from '../../src/theme';
import { loadSampleList } from '../sampleData/loadSampleList';

const CONTACT_COUNTS = [200, 20_000];

function useIsListPickerOpen(): boolean {
  const navigation = useNavigation();
  return useSyncExternalStore(
    listener => navigation.addListener('state', listener),
    () => (navigation.getState()?.index ?? 0) === 0,
  );
}

/** A tab at the edge of the list picker that adds a list of invented contacts. */
export function SampleListButton() {
  const styles = useStyles();
  const services = useServices();
  const { showToast, showError } = useToast();
  const [isLoading, setIsLoading] = useState(false);
  const isListPickerOpen = useIsListPickerOpen();

  function loadContacts(contactCount: number) {
    setIsLoading(true);
    showToast('Adding the sample list “Work”…');
    loadSampleList(services, contactCount)
      .then(() => showToast('Added the sample list “Work”'), showError)
      .finally(() => setIsLoading(false));
  }

  if (!isListPickerOpen) {
    return null;
  }
  return (
    <View style={styles.tab}>
      <MenuButton
        icon="flask-outline"
        label="Load a sample list"
        items={CONTACT_COUNTS.map(contactCount => ({
          label: formatCount(contactCount, services.adapters.locale, 'contact'),
          isDisabled: isLoading,
          onPress: () => loadContacts(contactCount),
        }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  tab: {
    position: 'absolute',
    start: 0,
    bottom: '20%',
    borderTopEndRadius: radii.xl,
    borderBottomEndRadius: radii.xl,
    backgroundColor: colors.border,
  },
}));
