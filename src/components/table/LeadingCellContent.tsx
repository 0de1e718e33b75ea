import { View } from 'react-native';
import type { Contact } from '../../domain/contact';
import type { Field } from '../../domain/field';
import { createThemedStyles } from '../../theme';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { Text } from '../ui';
import { CellContent } from './CellContent';
import type { CellFormat } from './cellValues';
import { HighlightedText } from './HighlightedText';
import type { HiddenMatch, RowSearch } from './rowSearch';

const AVATAR_SIZE = 28;
/** Below this width, at the normal font size, the name needs the avatar's room. */
const MIN_WIDTH_WITH_AVATAR = 120;

interface LeadingCellContentProps {
  field: Field;
  contact: Contact;
  width: number;
  format: CellFormat;
  search: RowSearch;
  hiddenMatch?: HiddenMatch | null;
}

/** A cell's content with the avatar of a name, and below it the hidden field that the search matched. */
export function LeadingCellContent({
  hiddenMatch,
  ...cellProps
}: LeadingCellContentProps) {
  const styles = useStyles();
  const { field, contact, width, format, search } = cellProps;
  const hasAvatar =
    field.type === 'name' && width >= MIN_WIDTH_WITH_AVATAR * format.fontScale;
  const content = <CellContent {...cellProps} />;
  const contentStyle = [styles.lines, hasAvatar && styles.afterAvatar];
  return (
    <>
      {hasAvatar && <ContactAvatar contact={contact} size={AVATAR_SIZE} />}
      {hiddenMatch ? (
        <View style={contentStyle}>
          <View style={styles.value}>{content}</View>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {`${hiddenMatch.field.label}: `}
            <HighlightedText
              text={hiddenMatch.excerpt}
              words={search.words}
              isPhone={hiddenMatch.field.type === 'phone'}
            />
          </Text>
        </View>
      ) : (
        <View style={[contentStyle, styles.value]}>{content}</View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  lines: { flexGrow: 1, flexShrink: 1 },
  afterAvatar: { marginLeft: spacing.xs },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
