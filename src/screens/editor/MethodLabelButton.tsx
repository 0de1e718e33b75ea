import union from 'lodash/union';
import {
  Icon,
  Menu,
  Text,
  Touchable,
  useDialogs,
  useOverlay,
} from '../../components/ui';
import type { MethodContent } from '../../domain/method';
import { SUGGESTED_LABELS } from '../../domain/methodLabels';
import { validateName } from '../../domain/names';
import { createThemedStyles } from '../../theme';

interface MethodLabelButtonProps {
  method: MethodContent;
  /** The accessible name of the method's row. */
  name: string;
  onChange: (label: string) => void;
}

/** Shows a method's label, and offers the suggested labels or a free one. */
export function MethodLabelButton({
  method,
  name,
  onChange,
}: MethodLabelButtonProps) {
  const styles = useStyles();
  const menu = useOverlay();
  const { promptText } = useDialogs();
  const suggestedLabels = SUGGESTED_LABELS[method.kind];
  const labels = union(suggestedLabels, [method.label]).filter(Boolean);

  async function promptLabel() {
    const label = await promptText({
      title: 'Custom label',
      label: 'Label',
      initialValue: suggestedLabels.includes(method.label) ? '' : method.label,
      confirmLabel: 'Use label',
      validate: validateName,
    });
    if (label !== null) {
      onChange(label.trim());
    }
  }

  return (
    <>
      <Touchable
        aria-label={`${
          method.label || 'No label'
        }, label of ${name.toLowerCase()}`}
        style={styles.button}
        {...menu.triggerProps}
      >
        <Text
          variant="bodySmall"
          color="accent"
          numberOfLines={1}
          style={styles.label}
        >
          {method.label || 'Label'}
        </Text>
        <Icon name="menu-down" size={18} color="accent" />
      </Touchable>
      <Menu
        title="Label"
        width={220}
        items={labels.map(label => ({
          label,
          isChecked: label === method.label,
          onPress: () => onChange(label),
        }))}
        sections={[
          {
            items: [
              {
                label: 'Custom label…',
                icon: 'pencil-outline',
                onPress: promptLabel,
              },
            ],
          },
        ]}
        {...menu.overlayProps}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  button: {
    minWidth: 88,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.rowPadding,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
}));
