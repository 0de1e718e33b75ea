import { ListAvatar } from '../../components/ListAvatar';
import { MenuButton, Row, Section } from '../../components/ui';
import { useLocale, useServices } from '../../context/ServicesContext';
import { countDaysLeft, LIMITS } from '../../domain/limits';
import { formatCount } from '../../domain/locale';
import type { ListSummary } from '../../repositories/ListRepository';
import type { ListActions } from './useListActions';

interface ListSectionProps {
  lists: ListSummary[];
  actions: ListActions;
}

export function ActiveListSection({ lists, actions }: ListSectionProps) {
  const locale = useLocale();
  return (
    <Section>
      {lists.map(list => (
        <Row
          key={list.id}
          variant="prominent"
          title={list.name}
          subtitle={formatCount(list.contactCount, locale, 'contact')}
          leading={<ListAvatar name={list.name} />}
          onPress={() => actions.open(list)}
          trailing={
            <MenuButton
              label={`Actions for ${list.name}`}
              title={list.name}
              items={[
                {
                  label: 'Rename',
                  icon: 'pencil-outline',
                  onPress: () => actions.rename(list),
                },
                {
                  label: 'Duplicate',
                  icon: 'content-copy',
                  onPress: () => actions.duplicate(list),
                },
                {
                  label: 'Delete',
                  icon: 'trash-can-outline',
                  isDestructive: true,
                  onPress: () => actions.delete(list),
                },
              ]}
            />
          }
        />
      ))}
    </Section>
  );
}

/** Shows the lists among `lists` that can still be restored. */
export function DeletedListSection({ lists, actions }: ListSectionProps) {
  const locale = useLocale();
  const now = useServices().adapters.clock.now();
  const entries = lists
    .map(list => ({
      list,
      daysLeft:
        list.deletedAt === null ? 0 : countDaysLeft(list.deletedAt, now),
    }))
    .filter(entry => entry.daysLeft > 0);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section
      title="Recently deleted"
      footer={`Deleted lists are removed for good after ${LIMITS.retentionDays} days.`}
    >
      {entries.map(({ list, daysLeft }) => (
        <Row
          key={list.id}
          icon="trash-can-outline"
          title={list.name}
          subtitle={`${formatCount(
            list.contactCount,
            locale,
            'contact',
          )} · ${formatCount(daysLeft, locale, 'day')} left`}
          trailing={
            <MenuButton
              label={`Actions for deleted list ${list.name}`}
              title={list.name}
              items={[
                {
                  label: 'Restore',
                  icon: 'restore',
                  onPress: () => actions.restore(list),
                },
                {
                  label: 'Delete permanently',
                  icon: 'delete-forever-outline',
                  isDestructive: true,
                  onPress: () => actions.deletePermanently(list),
                },
              ]}
            />
          }
        />
      ))}
    </Section>
  );
}
