import { useNavigation } from '@react-navigation/native';
import { ListAvatar } from '../../components/ListAvatar';
import { Icon, Menu, Text, Touchable, useOverlay } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { ContactList } from '../../domain/list';
import { formatNumber } from '../../domain/locale';
import { useLists } from '../../hooks/useLists';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../theme';

interface ListSwitcherProps {
  list: ContactList;
  /** Runs an action that leaves the sidebar. */
  runAction(action: () => void): void;
}

/** The list's name at the top of the sidebar, with a menu of the other lists. */
export function ListSwitcher({ list, runAction }: ListSwitcherProps) {
  const styles = useStyles();
  const navigation = useNavigation<ScreenProps<'Table'>['navigation']>();
  const locale = useLocale();
  const menu = useOverlay();
  const lists = useLists().data?.filter(({ deletedAt }) => deletedAt === null);
  return (
    <>
      <Touchable
        aria-label={`Switch list: ${list.name}`}
        style={styles.button}
        {...menu.triggerProps}
      >
        <ListAvatar name={list.name} size={32} />
        <Text
          role="heading"
          variant="bodyLarge"
          weight="bold"
          numberOfLines={1}
          style={styles.name}
        >
          {list.name}
        </Text>
        <Icon name="unfold-more-horizontal" color="muted" />
      </Touchable>
      <Menu
        title="Lists"
        items={lists?.map(({ id, name, contactCount }) => ({
          label: name,
          value: formatNumber(contactCount, locale),
          isChecked: id === list.id,
          onPress: () =>
            runAction(() =>
              navigation.setParams({ listId: id, contactId: undefined }),
            ),
        }))}
        sections={[
          {
            items: [
              {
                label: 'All lists',
                icon: 'format-list-bulleted',
                onPress: () => runAction(() => navigation.popTo('Lists')),
              },
            ],
          },
        ]}
        {...menu.overlayProps}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    margin: 10,
    marginBottom: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.md,
  },
  name: { flex: 1 },
}));
