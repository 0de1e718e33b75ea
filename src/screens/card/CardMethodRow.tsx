import { View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import type { MethodContent } from '../../domain/method';
import { getMethodLabel } from '../../domain/methodLabels';
import { joinParts } from '../../domain/text';
import { createThemedStyles } from '../../theme';
import { CopyableRow } from './CopyableRow';
import { DEFAULT_HANDLERS, useOpenMethod } from './useOpenMethod';

interface CardMethodRowProps {
  method: MethodContent;
}

function formatAddress(address: MethodContent): string {
  const { street, city, region, postcode, country } = address;
  const locality = joinParts([joinParts([city, region], ', '), postcode], ' ');
  return joinParts([street, locality, country], '\n');
}

export function CardMethodRow({ method }: CardMethodRowProps) {
  const styles = useStyles();
  const openMethod = useOpenMethod();
  const isAddress = method.kind === 'address';
  const label = getMethodLabel(method);
  const text = isAddress ? formatAddress(method) : method.value;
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
