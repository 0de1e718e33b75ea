import clamp from 'lodash/clamp';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, IconButton, IconName, Section } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { createThemedStyles } from '../../../theme';
import { useScrollIntoView } from '../useScrollIntoView';
import type { NotesFormat } from './pageScripts';
import type { NotesEditor } from './useNotesEditor';

const MIN_EDITOR_HEIGHT = 88;
/** Longer notes scroll inside the editor, so the toolbar stays beside the cursor. */
const MAX_EDITOR_HEIGHT = 360;
/** The status bar, the screen's header, and the title and toolbar of this section. */
const RESERVED_HEIGHT = 200;

const FORMAT_BUTTONS: { format: NotesFormat; label: string; icon: IconName }[] =
  [
    { format: 'bold', label: 'Bold', icon: 'format-bold' },
    { format: 'italic', label: 'Italic', icon: 'format-italic' },
    {
      format: 'bulletList',
      label: 'Bulleted list',
      icon: 'format-list-bulleted',
    },
    {
      format: 'orderedList',
      label: 'Numbered list',
      icon: 'format-list-numbered',
    },
  ];

interface NotesFieldProps {
  editor: NotesEditor;
  error: string | undefined;
}

export function NotesField({ editor, error }: NotesFieldProps) {
  const styles = useStyles();
  const { RichTextEditor } = useServices().adapters;
  const { ref, scrollIntoView } = useScrollIntoView();
  const keyboardHeight = useKeyboardState(keyboard =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  const keyboardTop = useWindowDimensions().height - keyboardHeight;
  const { pageState } = editor;
  const isFocused = pageState?.isFocused ?? false;
  const height = clamp(
    Math.min(pageState?.contentHeight ?? 0, keyboardTop - RESERVED_HEIGHT),
    MIN_EDITOR_HEIGHT,
    MAX_EDITOR_HEIGHT,
  );

  // The keyboard-aware scroll view follows native inputs only.
  useEffect(() => {
    if (isFocused) {
      scrollIntoView(keyboardTop);
    }
  }, [isFocused, height, keyboardTop, scrollIntoView]);

  return (
    <View ref={ref} collapsable={false}>
      <Section title="Notes" error={error}>
        <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
          {FORMAT_BUTTONS.map(({ format, label, icon }) => (
            <IconButton
              key={format}
              icon={icon}
              label={label}
              isSelected={pageState?.formats.includes(format)}
              isDisabled={pageState === null}
              onPress={() => editor.toggleFormat(format)}
            />
          ))}
          <Button
            variant="tinted"
            size="small"
            icon="clock-outline"
            label="Stamp"
            accessibilityHint="Inserts the date and time"
            isDisabled={pageState === null}
            onPress={editor.insertStamp}
            style={styles.stamp}
          />
        </View>
        <View style={{ height }}>
          <RichTextEditor {...editor.editorProps} />
        </View>
      </Section>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 2,
    paddingRight: spacing.sm,
    paddingVertical: 2,
  },
  stamp: { marginLeft: 'auto' },
}));
