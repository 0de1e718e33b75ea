import { useState } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

/** The dialog of `useDialogs().confirm`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onResult,
}: ConfirmDialogProps) {
  const [result, setResult] = useState<boolean>();
  return (
    <Dialog
      visible={result === undefined}
      title={title}
      message={message}
      onClose={() => setResult(false)}
      onDismissed={() => result !== undefined && onResult(result)}
      actions={
        <>
          <Button
            variant="plain"
            label={cancelLabel}
            onPress={() => setResult(false)}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => setResult(true)}
          />
        </>
      }
    />
  );
}
