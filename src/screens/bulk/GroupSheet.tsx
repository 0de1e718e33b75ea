import { Action, Row, Section, Sheet } from '../../components/ui';

interface GroupSheetProps {
  /** Names the number of contacts, which a Menu would hide in a wide window. */
  title: string;
  visible: boolean;
  items: Action[];
  onClose(): void;
}

export function GroupSheet({
  title,
  visible,
  items,
  onClose,
}: GroupSheetProps) {
  return (
    <Sheet title={title} doneLabel="Cancel" visible={visible} onClose={onClose}>
      <Section>
        {items.map(({ label, icon, onPress }, index) => (
          <Row
            key={index}
            title={label}
            icon={icon}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
