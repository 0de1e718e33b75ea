import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { QueryContent } from '../../components/QueryContent';
import { BottomBar, EmptyState, Header, IconButton } from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useListSchema } from '../../hooks/useListSchema';
import { getCardData } from '../../repositories/CardRepository';
import { createThemedStyles } from '../../theme';
import { CardActions } from './CardActions';
import { CardBody } from './CardBody';
import { CardPager } from './CardPager';
import { SwipePager } from './SwipePager';
import { useCardPaging } from './useCardPaging';

const CARD_RECORD_TYPES = [
  'contact',
  'contact_method',
  'contact_mark',
  'group',
  'group_membership',
  'conflict',
] as const;

export interface ContactCardProps {
  listId: string;
  contactId: string;
  /** Called when the user pages to another contact of the current view. */
  onChangeContact: (contactId: string) => void;
  onClose: () => void;
  /** 'pane' has the pager and Close in its header; 'screen' has Back, and the pager at the bottom. */
  variant: 'pane' | 'screen';
}

/** One contact, live, with paging through the current view. It fills its parent. */
export function ContactCard({
  listId,
  contactId,
  onChangeContact,
  onClose,
  variant,
}: ContactCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const schemaQuery = useListSchema(listId);
  const cardQuery = useDatabaseQuery(
    useCallback(sql => getCardData(sql, contactId), [contactId]),
    CARD_RECORD_TYPES,
  );
  const paging = useCardPaging(listId, contactId, onChangeContact);
  const storedContact = cardQuery.data?.contact;
  const contact = storedContact?.deletedAt === null ? storedContact : null;
  const isPane = variant === 'pane';
  const pager = <CardPager paging={paging} groups={schemaQuery.data?.groups} />;
  const actions = contact && schemaQuery.data && (
    <CardActions contact={contact} hasMarkBox={!isPane} onDeleted={onClose} />
  );

  return (
    <View role="region" aria-label="Contact card" style={styles.card}>
      {isPane ? (
        <View style={styles.paneHeader}>
          {pager}
          {actions}
          <IconButton icon="close" label="Close card" onPress={onClose} />
        </View>
      ) : (
        <Header onBack={onClose} actions={actions} />
      )}
      <SwipePager onPrevious={paging.showPrevious} onNext={paging.showNext}>
        <QueryContent query={schemaQuery}>
          {schema => (
            <QueryContent query={cardQuery}>
              {({ conflictCount }) =>
                contact ? (
                  <CardBody
                    key={contact.id}
                    contact={contact}
                    schema={schema}
                    conflictCount={conflictCount}
                    hasBottomInset={isPane}
                  />
                ) : (
                  <EmptyState
                    icon="account-off-outline"
                    title="This contact was deleted"
                    message={
                      storedContact
                        ? `It can be restored for ${LIMITS.retentionDays} days.`
                        : 'It can no longer be restored.'
                    }
                    action={{
                      label: 'Open Recently deleted',
                      onPress: () =>
                        navigation.navigate('RecentlyDeleted', { listId }),
                    }}
                  />
                )
              }
            </QueryContent>
          )}
        </QueryContent>
      </SwipePager>
      {!isPane && <BottomBar>{pager}</BottomBar>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.groupedBackground,
  },
  paneHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));
