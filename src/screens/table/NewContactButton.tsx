import { useNavigation } from '@react-navigation/native';
import { Button, IconButton } from '../../components/ui';
import { createThemedStyles } from '../../theme';

interface NewContactButtonProps {
  listId: string;
  /** Shows the icon alone. */
  isCompact?: boolean;
}

export function NewContactButton({ listId, isCompact }: NewContactButtonProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const buttonProps = {
    icon: 'plus',
    label: 'New contact',
    onPress: () => navigation.navigate('ContactEditor', { listId }),
  } as const;
  return isCompact ? (
    <IconButton {...buttonProps} color="accent" iconSize={26} />
  ) : (
    <Button {...buttonProps} style={styles.button} />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  button: { marginLeft: spacing.sm },
}));
