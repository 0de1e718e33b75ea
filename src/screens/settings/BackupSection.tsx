import { useNavigation } from '@react-navigation/native';
import { Menu, Row, Section, useOverlay } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatCount, formatDateTime } from '../../domain/locale';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLists } from '../../hooks/useLists';

/** The date of the last archive, which is a signed-out user's only complete backup. */
export function BackupSection() {
  const navigation = useNavigation();
  const locale = useLocale();
  const menu = useOverlay();
  const archivedAt = useAppSelector(state => state.preferences.lastArchiveAt);
  const lists = useLists().data?.filter(list => list.deletedAt === null) ?? [];

  function openExport(listId: string) {
    navigation.navigate('Export', { listId, format: 'archive' });
  }

  return (
    <>
      <Section
        title="Backup"
        footer="Your device’s own backup can leave out a large list. An archive holds one whole list, with its photos."
      >
        <Row
          icon="archive-outline"
          title="Last archive"
          value={
            archivedAt === null ? 'Never' : formatDateTime(archivedAt, locale)
          }
        />
        {lists.length > 0 && (
          <Row
            variant="action"
            icon="export-variant"
            title="Export an archive"
            {...(lists.length === 1
              ? { onPress: () => openExport(lists[0].id) }
              : menu.triggerProps)}
          />
        )}
      </Section>
      <Menu
        title="Which list?"
        items={lists.map(list => ({
          label: list.name,
          detail: formatCount(list.contactCount, locale, 'contact'),
          onPress: () => openExport(list.id),
        }))}
        {...menu.overlayProps}
      />
    </>
  );
}
