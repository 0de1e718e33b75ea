import { IconButton } from '../ui';

interface ClearButtonProps {
  fieldName: string;
  onPress: () => void;
}

export function ClearButton({ fieldName, onPress }: ClearButtonProps) {
  return (
    <IconButton
      icon="close"
      iconSize={20}
      color="muted"
      label={`Clear ${fieldName}`}
      onPress={onPress}
    />
  );
}
