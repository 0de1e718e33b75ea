import { View } from 'react-native';
import { Button } from '../../components/ui';
import { createThemedStyles } from '../../theme';

interface OutputButtonsProps {
  printLabel?: string;
  onShare(): void;
  onPrint(): void;
}

export function OutputButtons({
  printLabel = 'Print',
  onShare,
  onPrint,
}: OutputButtonsProps) {
  const styles = useButtonRowStyles();
  return (
    <View style={styles.row}>
      <Button
        variant="tinted"
        icon="export-variant"
        label="Share"
        onPress={onShare}
        style={styles.button}
      />
      <Button
        icon="printer-outline"
        label={printLabel}
        onPress={onPrint}
        style={styles.button}
      />
    </View>
  );
}

export const useButtonRowStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
