import type { Field } from '../../domain/field';
import type { SortLevel } from '../../domain/view';
import { createThemedStyles } from '../../theme';
import { getFieldIcon } from '../fields/getFieldIcon';
import { Icon, Text } from '../ui';

const ICON_SIZE = 15;
/** In a narrower column the label needs the icon's room. */
const MIN_WIDTH_WITH_ICON = 80;

interface HeaderLabelProps {
  field: Field;
  width: number;
  sortLevels: SortLevel[];
}

/** The icon and label of a column, with its sort direction and level, as the children of a row-direction View. */
export function HeaderLabel({ field, width, sortLevels }: HeaderLabelProps) {
  const styles = useStyles();
  const levelIndex = sortLevels.findIndex(
    level => level.fieldKey === field.key,
  );
  const level: SortLevel | undefined = sortLevels[levelIndex];
  const color = level ? 'accent' : 'muted';
  // The arrow takes the icon's room, so sorting does not truncate the label.
  const hasIcon =
    !level && field.type !== 'name' && width >= MIN_WIDTH_WITH_ICON;
  return (
    <>
      {hasIcon && (
        <Icon name={getFieldIcon(field)} size={ICON_SIZE} color={color} />
      )}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {field.label}
      </Text>
      {level && (
        <Icon
          name={level.direction === 'asc' ? 'arrow-up' : 'arrow-down'}
          size={ICON_SIZE}
          color={color}
        />
      )}
      {level && sortLevels.length > 1 && (
        <Text
          variant="caption"
          weight="bold"
          color={color}
          style={styles.levelNumber}
        >
          {levelIndex + 1}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  label: { flexShrink: 1 },
  levelNumber: { marginLeft: -spacing.xs },
}));
