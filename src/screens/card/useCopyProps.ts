import type { AccessibilityActionEvent } from 'react-native';
import { useToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';

const COPY_ACTION = { name: 'copy', label: 'Copy' };

/** Returns the props with which a long press, or the accessibility action "Copy", copies `text`. */
export function useCopyProps(text: string) {
  const { clipboard } = useServices().adapters;
  const { showToast } = useToast();

  function copyText() {
    clipboard.copyText(text);
    showToast('Copied');
  }

  return {
    onLongPress: copyText,
    accessibilityActions: [COPY_ACTION],
    onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
      if (nativeEvent.actionName === COPY_ACTION.name) {
        copyText();
      }
    },
  };
}
