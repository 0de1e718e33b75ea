import { View } from 'react-native';
import { Contact, formatDisplayName, getSortName } from '../../domain/contact';
import type { Field } from '../../domain/field';
import { createThemedStyles } from '../../theme';
import { ChoiceTag } from '../fields/ChoiceTag';
import { Icon, Tag, Text } from '../ui';
import { CellFormat, getCellValues } from './cellValues';
import { HighlightedText } from './HighlightedText';
import { getFieldWords, promoteMatchingValue, RowSearch } from './rowSearch';
import { countFittingTags } from './tableGeometry';
import { ValueText } from './ValueText';

interface CellContentProps {
  field: Field;
  contact: Contact;
  /** The column's width, which limits the number of tags. */
  width: number;
  format: CellFormat;
  search: RowSearch;
}

/** The value of one field in the form of its type, as the children of a row-direction View. */
export function CellContent({
  field,
  contact,
  width,
  format,
  search,
}: CellContentProps) {
  const words = getFieldWords(search, field);
  if (field.type === 'name') {
    return <NameText contact={contact} words={words} />;
  }
  const values = promoteMatchingValue(
    getCellValues(field, contact, format),
    words,
    field,
  );
  if (values.length === 0) {
    return null;
  }
  if (field.type === 'bool') {
    return (
      <View accessible role="img" aria-label={`${field.label}: Yes`}>
        <Icon name="check" color="success" />
      </View>
    );
  }

  const hasTags = ['single', 'multi', 'groups'].includes(field.type);
  const shownCount = hasTags
    ? countFittingTags(values, width, format.fontScale)
    : 1;
  return (
    <>
      {hasTags ? (
        values.slice(0, shownCount).map((value, index) => {
          const label = <HighlightedText text={value} words={words} />;
          return field.customField ? (
            <ChoiceTag
              key={index}
              field={field.customField}
              choice={value}
              label={label}
            />
          ) : (
            <Tag key={index} label={label} />
          );
        })
      ) : (
        <ValueText field={field} value={values[0]} words={words} />
      )}
      {values.length > shownCount && (
        <Text variant="caption" weight="medium" color="muted">
          {`+${values.length - shownCount}`}
        </Text>
      )}
    </>
  );
}

interface NameTextProps {
  contact: Contact;
  words: string[];
}

/** The display name, with the part that it sorts by in a heavier weight. */
function NameText({ contact, words }: NameTextProps) {
  const styles = useStyles();
  const name = formatDisplayName(contact);
  const sortName = getSortName(contact);
  const sortNameStart = Math.max(name.lastIndexOf(sortName), 0);
  return (
    <Text numberOfLines={1} style={styles.text}>
      <HighlightedText text={name.slice(0, sortNameStart)} words={words} />
      <Text weight="semibold">
        <HighlightedText text={name.slice(sortNameStart)} words={words} />
      </Text>
    </Text>
  );
}

const useStyles = createThemedStyles(() => ({
  text: { flexShrink: 1 },
}));
