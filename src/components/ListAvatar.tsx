import { Avatar } from './ui';

interface ListAvatarProps {
  name: string;
  size?: number;
}

export function ListAvatar({ name, size }: ListAvatarProps) {
  const [initial = ''] = Array.from(name);
  return (
    <Avatar
      shape="square"
      initials={initial.toUpperCase()}
      tintKey={name}
      size={size}
    />
  );
}
