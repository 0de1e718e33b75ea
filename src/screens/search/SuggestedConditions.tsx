import { IconName, Row, Section } from '../../components/ui';
import type { BuiltInFieldKey } from '../../domain/field';
import type { Condition } from '../../domain/view';

const MISSING_FIELDS: {
  title: string;
  icon: IconName;
  fieldKey: BuiltInFieldKey;
}[] = [
  { title: 'No e-mail', icon: 'email-off-outline', fieldKey: 'email' },
  { title: 'No phone', icon: 'phone-off-outline', fieldKey: 'phone' },
  { title: 'No address', icon: 'map-marker-off-outline', fieldKey: 'address' },
  { title: 'Not in a group', icon: 'account-off-outline', fieldKey: 'groups' },
];

interface SuggestedConditionsProps {
  onSelect(condition: Condition): void;
}

/** Common first conditions, for a search that has none yet. */
export function SuggestedConditions({ onSelect }: SuggestedConditionsProps) {
  return (
    <Section title="Or start with">
      {MISSING_FIELDS.map(({ title, icon, fieldKey }) => (
        <Row
          key={fieldKey}
          title={title}
          icon={icon}
          onPress={() => onSelect({ fieldKey, op: 'empty', value: '' })}
        />
      ))}
    </Section>
  );
}
