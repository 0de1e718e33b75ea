import { Icon, IconName, Text, Touchable } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatNumber } from '../../domain/locale';
import { createThemedStyles } from '../../theme';

export interface SidebarItemProps {
  label: string;
  icon: IconName;
  count?: number;
  isSelected?: boolean;
  onPress(): void;
}

export function SidebarItem({
  label,
  icon,
  count,
  isSelected,
  onPress,
}: SidebarItemProps) {
  const styles = useStyles();
  const locale = useLocale();
  const detailColor = isSelected ? 'onAccentTint' : 'muted';
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      feedback={isSelected ? 'opacity' : 'highlight'}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selected]}
    >
      <Icon name={icon} color={detailColor} />
      <Text
        variant="bodySmall"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'onAccentTint' : 'secondary'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color={detailColor} isTabular>
          {formatNumber(count, locale)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.accentTint },
  label: { flex: 1 },
}));
