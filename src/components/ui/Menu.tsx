import { Fragment, useRef, type RefObject } from 'react';
import { View } from 'react-native';
import { useWidthClass } from '../../hooks/useWidthClass';
import { createThemedStyles } from '../../theme';
import { BottomSheetPanel } from './BottomSheetPanel';
import { Divider } from './Divider';
import { FloatingPanel } from './FloatingPanel';
import { IconButton } from './IconButton';
import { MenuRow, type MenuItem } from './MenuRow';
import { Overlay } from './Overlay';
import { Section } from './Section';
import { Text } from './Text';

export interface MenuSection {
  title?: string;
  items: readonly MenuItem[];
}

export interface MenuProps {
  visible: boolean;
  onClose: () => void;
  anchorRef?: RefObject<View | null>;
  /** The accessible name, and the heading on a phone. */
  title: string;
  /** Shown before `sections`. */
  items?: readonly MenuItem[];
  sections?: readonly MenuSection[];
  width?: number;
}

/** A list of actions: a bottom sheet on a phone, else a popover. An item runs once the menu has left the screen. */
export function Menu({
  visible,
  onClose,
  anchorRef,
  title,
  items = [],
  sections = [],
  width = 280,
}: MenuProps) {
  const styles = useStyles();
  const isPhone = useWidthClass() === 'phone';
  const selectedItemRef = useRef<MenuItem | null>(null);
  const filledSections = [{ items }, ...sections].filter(
    section => section.items.length > 0,
  );

  function selectItem(item: MenuItem) {
    selectedItemRef.current = item;
    onClose();
  }

  function runSelectedItem() {
    const item = selectedItemRef.current;
    selectedItemRef.current = null;
    item?.onPress();
  }

  function renderItems(section: MenuSection) {
    return section.items.map((item, index) => (
      <MenuRow
        key={index}
        item={item}
        isCompact={!isPhone}
        onSelect={selectItem}
      />
    ));
  }

  function renderTitle(section: MenuSection) {
    return section.title ? (
      <Text
        variant="caption"
        weight="medium"
        color="muted"
        style={styles.sectionTitle}
      >
        {section.title}
      </Text>
    ) : null;
  }

  const header = (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="close"
        color="muted"
        label="Close menu"
        onPress={onClose}
      />
    </View>
  );

  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      onDismissed={runSelectedItem}
    >
      {isPhone ? (
        <BottomSheetPanel isBodySwipeable header={header} onClose={onClose}>
          <View role="menu" style={styles.sheetBody}>
            {filledSections.map((section, index) => (
              <View key={index}>
                {renderTitle(section)}
                <Section>{renderItems(section)}</Section>
              </View>
            ))}
          </View>
        </BottomSheetPanel>
      ) : (
        <FloatingPanel
          surface="menu"
          anchorRef={anchorRef}
          width={width}
          onClose={onClose}
        >
          <View role="menu">
            {filledSections.map((section, index) => (
              <Fragment key={index}>
                {index > 0 && <Divider />}
                <View style={styles.popoverSection}>
                  {renderTitle(section)}
                  {renderItems(section)}
                </View>
              </Fragment>
            ))}
          </View>
        </FloatingPanel>
      )}
    </Overlay>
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
  sheetBody: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  popoverSection: { padding: spacing.xs },
  sectionTitle: { paddingHorizontal: spacing.md, paddingVertical: 6 },
}));
