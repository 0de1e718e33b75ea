import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Menu, type MenuProps } from './Menu';
import { useOverlay } from './useOverlay';

export interface MenuButtonProps
  extends Pick<MenuProps, 'items' | 'sections' | 'width'> {
  /** The accessible name of the button. */
  label: string;
  /** The menu's title; defaults to `label`. */
  title?: string;
  icon?: IconName;
}

/** An icon button ("…" by default) with its Menu. */
export function MenuButton({
  label,
  title = label,
  icon = 'dots-horizontal',
  ...menuProps
}: MenuButtonProps) {
  const menu = useOverlay();
  return (
    <>
      <IconButton icon={icon} label={label} {...menu.triggerProps} />
      <Menu title={title} {...menuProps} {...menu.overlayProps} />
    </>
  );
}
