import { ContactAvatar } from '../../components/contacts/ContactAvatar';
import {
  Menu,
  MenuItem,
  Text,
  Touchable,
  useOverlay,
} from '../../components/ui';
import { formatDisplayName } from '../../domain/contact';
import type { ContactEdit } from '../../domain/contactEdit';
import { createThemedStyles } from '../../theme';
import type { PhotoPickerController } from './usePhotoPicker';

interface PhotoButtonProps {
  edit: ContactEdit;
  picker: PhotoPickerController;
  onRemove: () => void;
}

export function PhotoButton({ edit, picker, onRemove }: PhotoButtonProps) {
  const styles = useStyles();
  const { draft, original } = edit;
  const menu = useOverlay();
  const hasPhoto = draft.photoRef !== null;
  const label = hasPhoto ? 'Change photo' : 'Add photo';
  const pickItems: MenuItem[] = [
    {
      label: 'Take photo',
      icon: 'camera-outline',
      onPress: () => picker.pickPhoto('camera'),
    },
    {
      label: 'Choose photo',
      icon: 'image-outline',
      onPress: () => picker.pickPhoto('library'),
    },
  ];
  const removeItem: MenuItem = {
    label: 'Remove photo',
    icon: 'delete-outline',
    isDestructive: true,
    onPress: onRemove,
  };
  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={picker.isStoring}
        feedback="opacity"
        isDisabled={picker.isStoring}
        style={styles.button}
        {...menu.triggerProps}
      >
        <ContactAvatar
          contact={draft}
          tintKey={original ? formatDisplayName(original) : ''}
          size={72}
        />
        <Text
          variant="caption"
          weight="medium"
          color="accent"
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {picker.isStoring ? 'Adding…' : label}
        </Text>
      </Touchable>
      <Menu
        title="Photo"
        items={pickItems}
        sections={hasPhoto ? [{ items: [removeItem] }] : []}
        {...menu.overlayProps}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  button: {
    width: 80,
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.sm,
    borderRadius: radii.lg,
  },
}));
