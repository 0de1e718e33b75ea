import { Menu } from './Menu';
import { Row, type RowProps } from './Row';
import type { Option } from './SegmentedControl';
import { useOverlay } from './useOverlay';

export interface SelectRowProps<Value>
  extends Pick<
    RowProps,
    'title' | 'subtitle' | 'icon' | 'variant' | 'isDisabled'
  > {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown when no option has `value`. */
  placeholder?: string;
}

/** A Row that shows the selected option and opens a Menu of all options. */
export function SelectRow<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...rowProps
}: SelectRowProps<Value>) {
  const menu = useOverlay();
  const selectedOption = options.find(option => option.value === value);
  const items = options.map(option => ({
    label: option.label,
    icon: option.icon,
    detail: option.detail,
    isChecked: option === selectedOption,
    onPress: () => onChange(option.value),
  }));
  return (
    <>
      <Row
        variant="field"
        value={selectedOption?.label ?? placeholder}
        hasChevron
        {...rowProps}
        {...menu.triggerProps}
      />
      <Menu title={rowProps.title} items={items} {...menu.overlayProps} />
    </>
  );
}
