import { Touchable, TouchableProps } from '../../components/ui';
import { createThemedStyles } from '../../theme';
import { useCopyProps } from './useCopyProps';

interface CopyableRowProps extends TouchableProps {
  /** What a long press copies. */
  text: string;
}

export function CopyableRow({
  text,
  style,
  ...touchableProps
}: CopyableRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={undefined}
      style={[styles.row, style]}
      {...useCopyProps(text)}
      {...touchableProps}
    />
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.sm,
  },
}));
