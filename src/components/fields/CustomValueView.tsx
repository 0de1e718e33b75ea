import { View } from 'react-native';
import { useLocale } from '../../context/ServicesContext';
import {
  CustomField,
  CustomValue,
  formatCustomValue,
} from '../../domain/customField';
import { formatNumber, PADDED_FRACTION_DIGITS } from '../../domain/locale';
import { createThemedStyles } from '../../theme';
import { Text } from '../ui';
import { ChoiceTag } from './ChoiceTag';

export interface CustomValueViewProps {
  field: Pick<CustomField, 'type' | 'choices'>;
  /** A value that `readCustomValue` returned. */
  value: CustomValue;
  /** 'right' (default) suits the value of a Row. */
  align?: 'left' | 'right';
}

/** A custom value, read-only: choices as tags, anything else as text in the locale's form. */
export function CustomValueView({
  field,
  value,
  align = 'right',
}: CustomValueViewProps) {
  const styles = useStyles();
  const locale = useLocale();
  const isRight = align === 'right';
  if (field.type === 'single' || field.type === 'multi') {
    return (
      <View style={[styles.tags, isRight && styles.right]}>
        {[value]
          .flat()
          .map(String)
          .map(choice => (
            <ChoiceTag key={choice} field={field} choice={choice} />
          ))}
      </View>
    );
  }
  return (
    <Text
      align={align}
      isTabular={field.type === 'number'}
      style={isRight && styles.right}
    >
      {typeof value === 'number' && !Number.isInteger(value)
        ? formatNumber(value, locale, PADDED_FRACTION_DIGITS)
        : formatCustomValue(field.type, value, locale)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  right: { maxWidth: '65%', justifyContent: 'flex-end' },
}));
