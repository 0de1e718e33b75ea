import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar, type ProgressBarProps } from './ProgressBar';
import { Text } from './Text';

export interface ProgressPanelProps extends Pick<ProgressBarProps, 'progress'> {
  title: string;
  /** For example "1,200 of 20,000". */
  detail?: string;
  onCancel?: () => void;
}

/** The progress of a long task with Cancel, centred in the free space. */
export function ProgressPanel({
  title,
  detail,
  progress,
  onCancel,
}: ProgressPanelProps) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <ProgressBar label={title} progress={progress} />
      {detail ? (
        <Text color="muted" align="center" isTabular>
          {detail}
        </Text>
      ) : null}
      {onCancel && (
        <Button
          variant="tinted"
          label="Cancel"
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
    </View>
  );
}

export interface ProgressDialogProps extends ProgressPanelProps {
  visible: boolean;
}

/** The same progress in a dialog; a press on the scrim does not cancel it. */
export function ProgressDialog({
  visible,
  title,
  detail,
  progress,
  onCancel,
}: ProgressDialogProps) {
  return (
    <Dialog
      visible={visible}
      title={title}
      onClose={() => onCancel?.()}
      isScrimPressable={false}
      actions={
        onCancel && (
          <Button variant="tinted" label="Cancel" onPress={onCancel} />
        )
      }
    >
      <ProgressBar label={title} progress={progress} />
      {detail ? (
        <Text variant="bodySmall" color="muted" isTabular>
          {detail}
        </Text>
      ) : null}
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  panel: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  cancel: { alignSelf: 'center' },
}));
