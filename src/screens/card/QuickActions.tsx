import { View } from 'react-native';
import { Icon, Menu, Text, Touchable, useOverlay } from '../../components/ui';
import {
  findPreferredMethod,
  formatMethodValue,
  MethodContent,
} from '../../domain/method';
import { getMethodLabel } from '../../domain/methodLabels';
import { createThemedStyles } from '../../theme';
import {
  DEFAULT_HANDLERS,
  MESSAGE_HANDLER,
  MethodHandler,
  useOpenMethod,
} from './useOpenMethod';

const HANDLERS = [
  DEFAULT_HANDLERS.phone,
  MESSAGE_HANDLER,
  DEFAULT_HANDLERS.email,
  DEFAULT_HANDLERS.address,
];
const CHOOSE_ACTIONS = [{ name: 'choose', label: 'Choose another' }];

interface QuickActionsProps {
  methods: MethodContent[];
}

/** Call, Message, E-mail and Map. A press uses the preferred value; a long press offers all. */
export function QuickActions({ methods }: QuickActionsProps) {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      {HANDLERS.map(handler => (
        <QuickAction
          key={handler.label}
          handler={handler}
          methods={methods.filter(({ kind }) => kind === handler.kind)}
        />
      ))}
    </View>
  );
}

interface QuickActionProps extends QuickActionsProps {
  handler: MethodHandler;
}

function QuickAction({ handler, methods }: QuickActionProps) {
  const styles = useStyles();
  const openMethod = useOpenMethod();
  const menu = useOverlay();
  const preferredMethod = findPreferredMethod(methods, handler.kind);
  const hasAlternatives = methods.length > 1;
  const color = preferredMethod ? 'accent' : 'muted';
  return (
    <View style={styles.tile}>
      <Touchable
        ref={menu.triggerProps.ref}
        aria-label={handler.label}
        isDisabled={!preferredMethod}
        onPress={() => preferredMethod && openMethod(handler, preferredMethod)}
        onLongPress={hasAlternatives ? menu.open : undefined}
        accessibilityActions={hasAlternatives ? CHOOSE_ACTIONS : undefined}
        onAccessibilityAction={menu.open}
        style={styles.target}
      >
        <Icon name={handler.icon} size={22} color={color} />
        <Text
          variant="caption"
          weight="medium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {handler.label}
        </Text>
      </Touchable>
      {hasAlternatives && (
        <Menu
          title={handler.label}
          items={methods.map(method => ({
            label: formatMethodValue(method),
            detail: getMethodLabel(method),
            onPress: () => openMethod(handler, method),
          }))}
          {...menu.overlayProps}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, borderRadius: radii.lg, backgroundColor: colors.card },
  target: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 9,
    borderRadius: radii.lg,
  },
}));
