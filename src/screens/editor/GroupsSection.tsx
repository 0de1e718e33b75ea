import union from 'lodash/union';
import without from 'lodash/without';
import { View } from 'react-native';
import { GroupPickerSheet } from '../../components/contacts/GroupPickerSheet';
import { Row, Section, Tag, useOverlay } from '../../components/ui';
import type { ListSchema } from '../../domain/list';
import { createThemedStyles } from '../../theme';
import type { ChangeDraft } from './useDraft';

interface GroupsSectionProps {
  schema: ListSchema;
  groupIds: string[];
  changeDraft: ChangeDraft;
}

export function GroupsSection({
  schema,
  groupIds,
  changeDraft,
}: GroupsSectionProps) {
  const styles = useStyles();
  const picker = useOverlay();
  const memberGroups = schema.groups.filter(({ id }) => groupIds.includes(id));

  function setMembership(groupId: string, isMember: boolean) {
    changeDraft(draft => ({
      groupIds: isMember
        ? union(draft.groupIds, [groupId])
        : without(draft.groupIds, groupId),
    }));
  }

  return (
    <View>
      <Section>
        <Row
          variant="field"
          title="Groups"
          value={
            <View style={styles.tags}>
              {memberGroups.map(({ id, name }) => (
                <Tag key={id} label={name} />
              ))}
            </View>
          }
          hasChevron
          {...picker.triggerProps}
        />
      </Section>
      <GroupPickerSheet
        overlay={picker}
        listId={schema.list.id}
        groups={schema.groups}
        selectedIds={groupIds}
        onChange={setMembership}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tags: {
    maxWidth: '65%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
}));
