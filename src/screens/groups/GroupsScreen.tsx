import { QueryContent } from '../../components/QueryContent';
import {
  Button,
  EmptyState,
  MenuButton,
  Row,
  Screen,
  Section,
} from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatCount } from '../../domain/locale';
import { useListCounts } from '../../hooks/useListCounts';
import { useListSchema } from '../../hooks/useListSchema';
import { useViewState } from '../../hooks/useViewState';
import type { ScreenProps } from '../../navigation/routes';
import { useGroupActions } from './useGroupActions';

export function GroupsScreen({ navigation, route }: ScreenProps<'Groups'>) {
  const { listId } = route.params;
  const locale = useLocale();
  const schemaQuery = useListSchema(listId);
  const counts = useListCounts(listId).data;
  const [, changeView] = useViewState(listId);
  const actions = useGroupActions(listId, schemaQuery.data?.groups ?? []);

  function showGroup(groupId: string) {
    changeView({ groupId });
    navigation.goBack();
  }

  return (
    <Screen
      title="Groups"
      subtitle={schemaQuery.data?.list.name}
      dialogSize="small"
      onBack={navigation.goBack}
      footer={
        <Button
          size="large"
          icon="plus"
          label="New group"
          onPress={actions.create}
        />
      }
    >
      <QueryContent query={schemaQuery}>
        {({ groups }) =>
          groups.length === 0 ? (
            <EmptyState
              icon="account-multiple-outline"
              title="No groups yet"
              message="A group gathers contacts, such as Clients or Holiday cards, without copying or moving them."
            />
          ) : (
            <Section footer="To fill a group, search or mark contacts in the table and choose Add to group.">
              {groups.map(group => {
                const memberText = formatCount(
                  counts?.memberCountsByGroupId[group.id] ?? 0,
                  locale,
                  'contact',
                );
                return (
                  <Row
                    key={group.id}
                    icon="account-multiple-outline"
                    variant="prominent"
                    title={group.name}
                    subtitle={counts ? memberText : ' '}
                    onPress={() => showGroup(group.id)}
                    trailing={
                      <MenuButton
                        label={`Actions for ${group.name}`}
                        title={group.name}
                        items={[
                          {
                            label: 'Rename',
                            icon: 'pencil-outline',
                            onPress: () => actions.rename(group),
                          },
                          {
                            label: 'Delete',
                            icon: 'trash-can-outline',
                            isDestructive: true,
                            onPress: () => actions.delete(group, memberText),
                          },
                        ]}
                      />
                    }
                  />
                );
              })}
            </Section>
          )
        }
      </QueryContent>
    </Screen>
  );
}
