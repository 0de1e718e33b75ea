import { createThemedStyles } from '../../theme';
import { Text } from './Text';

export interface FieldErrorProps {
  message?: string | null;
}

/** The validation message below a field; renders nothing without a message. */
export function FieldError({ message }: FieldErrorProps) {
  const styles = useStyles();
  return message ? (
    <Text
      role="alert"
      aria-live="polite"
      variant="caption"
      color="danger"
      style={styles.message}
    >
      {message}
    </Text>
  ) : null;
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  message: { paddingHorizontal: sizes.rowPadding, paddingVertical: spacing.xs },
}));
