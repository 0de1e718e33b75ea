import { useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { useWidthClass } from '../../hooks/useWidthClass';
import { createThemedStyles } from '../../theme';
import { BottomSheetPanel } from './BottomSheetPanel';
import { Button } from './Button';
import { FloatingPanel, type FloatingPanelProps } from './FloatingPanel';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

export interface SheetProps extends Omit<OverlayProps, 'label'> {
  title: string;
  /** The control that a popover points at; without it, a wide window centres the panel. */
  anchorRef?: RefObject<View | null>;
  /** The label of the closing button. */
  doneLabel?: string;
  /** Called by the closing button instead of `onClose`. */
  onDone?: () => void;
  /** A control before the closing button, such as Reset. */
  headerAction?: ReactNode;
  /** Fixed content below the title, such as a SearchField. */
  toolbar?: ReactNode;
  /** Fixed content below the body. */
  footer?: ReactNode;
  /** The width of the panel in a wide window. */
  width?: number;
}

/** A bottom sheet on a phone, else a popover or centred panel. Its body scrolls, spaces its children and keeps the caller's context. */
export function Sheet({
  title,
  anchorRef,
  doneLabel = 'Done',
  onDone,
  headerAction,
  toolbar,
  footer,
  width = 400,
  children,
  ...overlayProps
}: SheetProps) {
  const styles = useStyles();
  const { onClose } = overlayProps;
  const header = (
    <>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {headerAction}
        <Button
          variant="plain"
          label={doneLabel}
          onPress={() => (onDone ?? onClose)()}
        />
      </View>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
    </>
  );
  return (
    <Overlay label={title} {...overlayProps}>
      <SheetPanel
        header={header}
        footer={footer}
        anchorRef={anchorRef}
        width={width}
        onClose={onClose}
      >
        <View style={styles.body}>{children}</View>
      </SheetPanel>
    </Overlay>
  );
}

function SheetPanel(props: FloatingPanelProps) {
  // The form is fixed while the sheet is open, because a switch would remount the children.
  const [isPhone] = useState(useWidthClass() === 'phone');
  return isPhone ? (
    <BottomSheetPanel {...props} />
  ) : (
    <FloatingPanel {...props} />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
