import { memo, useState } from 'react';
import { LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { TableGrid, TableGridProps } from './TableGrid';

type ContactTableProps = Omit<TableGridProps, 'width' | 'height'>;

/** The table of contacts with its header and rail. It fills its parent. */
export const ContactTable = memo(function ContactTableComponent(
  props: ContactTableProps,
) {
  const [size, setSize] = useState<{ width: number; height: number }>();

  function storeSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View testID="contact-table" onLayout={storeSize} style={styles.frame}>
      {size && <TableGrid {...props} {...size} />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
});
