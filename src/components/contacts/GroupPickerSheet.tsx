import { useServices } from '../../context/ServicesContext';
import type { Group } from '../../domain/list';
import { createGroup } from '../../usecases/groups/EditGroupUseCases';
import { OverlayController, Row, Section, Sheet, useDialogs } from '../ui';

export interface GroupPickerSheetProps {
  overlay: OverlayController;
  listId: string;
  groups: Group[];
  selectedIds: string[];
  onChange: (groupId: string, isMember: boolean) => void;
}

/** Picks the groups of one contact. A group that is created here is selected. */
export function GroupPickerSheet({
  overlay,
  listId,
  groups,
  selectedIds,
  onChange,
}: GroupPickerSheetProps) {
  const services = useServices();
  const { promptText } = useDialogs();

  function promptNewGroup() {
    promptText({
      title: 'New group',
      label: 'Group name',
      confirmLabel: 'Create',
      onSubmit: async name =>
        onChange(await createGroup(services, listId, name), true),
    });
  }

  return (
    <Sheet title="Groups" width={340} {...overlay.overlayProps}>
      <Section
        footer={
          groups.length === 0 ? 'This list has no groups yet.' : undefined
        }
      >
        {groups.map(({ id, name }) => (
          <Row
            key={id}
            title={name}
            control="checkbox"
            isChecked={selectedIds.includes(id)}
            onPress={() => onChange(id, !selectedIds.includes(id))}
          />
        ))}
        <Row
          variant="action"
          icon="plus"
          title="New group"
          onPress={promptNewGroup}
        />
      </Section>
    </Sheet>
  );
}
