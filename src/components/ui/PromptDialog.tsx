import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { describeError } from '../../domain/errors';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField, type TextFieldProps } from './TextField';

export interface PromptOptions {
  title: string;
  message?: string;
  label: string;
  initialValue?: string;
  confirmLabel: string;
  /** Returns the message to show beside the field, or null when `text` is valid. */
  validate?: (text: string) => string | null;
  /** Runs before the dialog closes. When it rejects, the dialog stays open with the error and the text. */
  onSubmit?: (text: string) => unknown;
  inputProps?: Pick<
    TextFieldProps,
    | 'placeholder'
    | 'inputMode'
    | 'autoCapitalize'
    | 'autoComplete'
    | 'secureTextEntry'
  >;
}

interface PromptDialogProps extends PromptOptions {
  onResult: (text: string | null) => void;
}

/** The dialog of `useDialogs().promptText`. */
export function PromptDialog({
  title,
  message,
  label,
  initialValue = '',
  confirmLabel,
  validate,
  onSubmit,
  inputProps,
  onResult,
}: PromptDialogProps) {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [result, setResult] = useState<string | null>();

  const [isShown, setIsShown] = useState(false);
  const inputRef = useRef<TextInput>(null);

  // `autoFocus` runs before the modal's window has the focus, which leaves the keyboard closed.
  useEffect(() => {
    if (isShown) {
      inputRef.current?.focus();
    }
  }, [isShown]);

  async function submitText() {
    const validationError = validate?.(text) ?? null;
    setError(validationError);
    if (validationError || isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit?.(text);
      setResult(text);
    } catch (submitError) {
      setError(describeError(submitError));
      setIsSubmitting(false);
    }
  }

  function cancelPrompt() {
    if (!isSubmitting) {
      setResult(null);
    }
  }

  return (
    <Dialog
      visible={result === undefined}
      title={title}
      message={message}
      isScrimPressable={text === initialValue}
      onShow={() => setIsShown(true)}
      onClose={cancelPrompt}
      onDismissed={() => result !== undefined && onResult(result)}
      actions={
        <>
          <Button variant="plain" label="Cancel" onPress={cancelPrompt} />
          <Button
            label={confirmLabel}
            isLoading={isSubmitting}
            onPress={submitText}
          />
        </>
      }
    >
      <TextField
        variant="outlined"
        label={label}
        value={text}
        error={error}
        ref={inputRef}
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={newText => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitText}
        {...inputProps}
      />
    </Dialog>
  );
}
