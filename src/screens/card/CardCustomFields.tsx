import { useState } from 'react';
import { CustomValueView } from '../../components/fields/CustomValueView';
import { Row, Section, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import {
  CustomField,
  CustomValue,
  CustomValues,
  formatCustomValue,
  readCustomValue,
} from '../../domain/customField';
import { createThemedStyles } from '../../theme';
import { CopyableRow } from './CopyableRow';

/** More empty fields than this are collapsed into one row. */
const MAX_VISIBLE_EMPTY_FIELDS = 5;
/** Longer text goes below its field's name instead of beside it. */
const MAX_INLINE_TEXT_LENGTH = 24;

interface CardCustomFieldsProps {
  fields: CustomField[];
  values: CustomValues;
}

export function CardCustomFields({ fields, values }: CardCustomFieldsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = fields.map(field => ({
    field,
    value: readCustomValue(field, values),
  }));
  const filledEntries = entries.filter(({ value }) => value !== null);
  const emptyCount = entries.length - filledEntries.length;
  const isCollapsed = !isExpanded && emptyCount > MAX_VISIBLE_EMPTY_FIELDS;
  if (fields.length === 0) {
    return null;
  }
  return (
    <Section>
      {(isCollapsed ? filledEntries : entries).map(({ field, value }) =>
        value === null ? (
          <Row
            key={field.id}
            variant="field"
            title={field.name}
            value={<Text color="muted">Not set</Text>}
          />
        ) : (
          <ValueRow key={field.id} field={field} value={value} />
        ),
      )}
      {isCollapsed && (
        <Row
          variant="action"
          title={`Show ${emptyCount} empty fields`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

interface ValueRowProps {
  field: CustomField;
  value: CustomValue;
}

function ValueRow({ field, value }: ValueRowProps) {
  const styles = useStyles();
  const locale = useLocale();
  const text = formatCustomValue(field.type, value, locale);
  const isStacked =
    field.type === 'multiline' ||
    (field.type === 'text' && text.length > MAX_INLINE_TEXT_LENGTH);
  return (
    <CopyableRow text={text} style={!isStacked && styles.inline}>
      <Text
        variant={isStacked ? 'caption' : 'body'}
        color="muted"
        style={!isStacked && styles.name}
      >
        {field.name}
      </Text>
      <CustomValueView
        field={field}
        value={value}
        align={isStacked ? 'left' : 'right'}
      />
    </CopyableRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
}));
