import { Button } from '../../components/ui';

interface SummaryActionsProps {
  isUndoing: boolean;
  onUndo(): void;
  onShowList(): void;
}

/** Undo is the upper button, so that a double tap on the previous step's button cannot reach it. */
export function SummaryActions({
  isUndoing,
  onUndo,
  onShowList,
}: SummaryActionsProps) {
  return (
    <>
      <Button
        variant="plain"
        icon="undo-variant"
        label="Undo import"
        isLoading={isUndoing}
        onPress={onUndo}
      />
      <Button size="large" label="Show contacts" onPress={onShowList} />
    </>
  );
}
