import { useEffect, useRef } from 'react';
import { TextInput, View } from 'react-native';
import { FieldMenu } from '../../components/fields/FieldMenu';
import {
  Icon,
  SearchField,
  Text,
  Touchable,
  useOverlay,
} from '../../components/ui';
import { Field, findField } from '../../domain/field';
import { useViewState } from '../../hooks/useViewState';
import { createThemedStyles } from '../../theme';

const ALL_FIELDS_LABEL = 'All fields';

interface QuickSearchFieldProps {
  listId: string;
  fields: Field[];
  shouldFocus: boolean;
  /** Called once the field has taken the focus that `shouldFocus` asked for. */
  onFocusHandled(): void;
}

/** The search field with the menu that limits it to one field. */
export function QuickSearchField({
  listId,
  fields,
  shouldFocus,
  onFocusHandled,
}: QuickSearchFieldProps) {
  const styles = useStyles();
  const [view, changeView] = useViewState(listId);
  const inputRef = useRef<TextInput>(null);
  const menu = useOverlay();
  const scopeField = findField(fields, view.quickFieldKey ?? '');
  const scopeLabel = scopeField?.label ?? ALL_FIELDS_LABEL;

  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
      onFocusHandled();
    }
  }, [shouldFocus, onFocusHandled]);

  const scopeButton = (
    <Touchable
      aria-label={`Search in: ${scopeLabel}`}
      feedback="opacity"
      style={styles.scopeTarget}
      {...menu.triggerProps}
    >
      <View style={styles.scope}>
        <Text
          variant="bodySmall"
          weight={scopeField ? 'medium' : 'regular'}
          color={scopeField ? 'accent' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.scopeLabel}
        >
          {scopeLabel}
        </Text>
        <Icon name="menu-down" color={scopeField ? 'accent' : 'secondary'} />
      </View>
    </Touchable>
  );

  return (
    <>
      <SearchField
        ref={inputRef}
        value={view.quickText}
        onChangeText={quickText => changeView({ quickText })}
        trailing={scopeButton}
        style={styles.field}
      />
      <FieldMenu
        title="Search in"
        items={[
          {
            label: ALL_FIELDS_LABEL,
            icon: 'magnify',
            isChecked: !scopeField,
            onPress: () => changeView({ quickFieldKey: null }),
          },
        ]}
        fields={fields}
        selectedKey={view.quickFieldKey}
        onSelect={field => changeView({ quickFieldKey: field.key })}
        {...menu.overlayProps}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  field: { flex: 1 },
  scopeTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingRight: 6,
    borderRadius: radii.lg,
  },
  scope: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  scopeLabel: { flexShrink: 1 },
}));
