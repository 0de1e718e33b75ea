import { View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { MethodContent } from '../../domain/method';
import { getMethodLabel } from '../../domain/methodLabels';
import { createThemedStyles } from '../../theme';
import { CopyableRow } from './CopyableRow';
import { formatCardAddress } from './formatCardAddress';
import { DEFAULT_HANDLERS, useOpenMethod } from './useOpenMethod';

interface CardMethodRowProps {
  method: MethodContent;
}

export function CardMethodRow({ method }: CardMethodRowProps) {
  const styles = useStyles();
  const { countryCode } = useLocale();
  const openMethod = useOpenMethod();
  const isAddress = method.kind === 'address';
  const label = getMethodLabel(method);
  const text = isAddress
    ? formatCardAddress(method, countryCode)
    : method.value;
  const handler = DEFAULT_HANDLERS[method.kind];
  return (
    <CopyableRow
      text={text}
      role="link"
      aria-label={`${label}, ${text}${method.preferred ? ', preferred' : ''}`}
      accessibilityHint={handler.label}
      onPress={() => openMethod(handler, method)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="bodyLarge" color={isAddress ? 'text' : 'accent'}>
          {text}
        </Text>
      </View>
      {method.preferred && <Icon name="star" size={18} color="warning" />}
    </CopyableRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
