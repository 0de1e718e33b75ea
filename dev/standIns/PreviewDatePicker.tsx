import { format, parseISO } from 'date-fns';
import { useEffect, useRef, useState, type CSSProperties } from 'react';
import type { DatePickerProps } from '../../src/platform/DatePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm" };

/** Stands in for the system's date picker with the browser's date input. */
export function PreviewDatePicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [text, setText] = useState(format(initialValue, INPUT_FORMATS[mode]));

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      aria-label="Date picker"
      style={styles.dialog}
      onCancel={onCancel}
    >
      <label style={styles.label}>
        {title}
        <input
          type={mode === 'date' ? 'date' : 'datetime-local'}
          style={styles.control}
          value={text}
          onChange={event => setText(event.target.value)}
        />
      </label>
      <div style={styles.actions}>
        <button type="button" style={styles.control} onClick={onCancel}>
          Cancel
        </button>
        <button
          type="button"
          style={styles.control}
          disabled={text === ''}
          onClick={() => onConfirm(parseISO(text))}
        >
          OK
        </button>
      </div>
    </dialog>
  );
}

const styles = {
  dialog: {
    border: 0,
    borderRadius: 24,
    padding: 24,
    font: '16px Roboto',
    pointerEvents: 'auto',
  },
  label: { display: 'grid', gap: 12 },
  actions: { display: 'flex', justifyContent: 'end', gap: 8, marginTop: 20 },
  control: { minHeight: 44, padding: '0 16px', font: 'inherit' },
} satisfies Record<string, CSSProperties>;
