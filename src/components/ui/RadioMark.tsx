import { Icon } from './Icon';

export interface RadioMarkProps {
  isChecked: boolean;
}

/** The radio circle alone, for a row that is itself the control. */
export function RadioMark({ isChecked }: RadioMarkProps) {
  return (
    <Icon
      name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
      size={22}
      color={isChecked ? 'accent' : 'muted'}
    />
  );
}
