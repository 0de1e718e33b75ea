import { StyleSheet, View } from 'react-native';
import { Divider, TextField, TextFieldProps } from '../../components/ui';
import type { MethodContent } from '../../domain/method';
import { useFocusChain } from './useFocusChain';

const CHAINED_KEYS = ['city', 'region', 'postcode', 'country'] as const;
type ChainedKey = (typeof CHAINED_KEYS)[number];

interface AddressFieldsProps {
  address: MethodContent;
  shouldAutoFocus: boolean;
  onChange: (changes: Partial<MethodContent>) => void;
}

export function AddressFields({
  address,
  shouldAutoFocus,
  onChange,
}: AddressFieldsProps) {
  const getChainProps = useFocusChain(CHAINED_KEYS);

  function getFieldProps(key: ChainedKey | 'street'): Partial<TextFieldProps> {
    return {
      value: address[key],
      autoCapitalize: key === 'postcode' ? 'characters' : 'words',
      autoCorrect: false,
      autoComplete: 'off',
      onChangeText: text => onChange({ [key]: text }),
    };
  }

  function renderField(key: ChainedKey, label: string) {
    return (
      <TextField
        {...getChainProps(key)}
        {...getFieldProps(key)}
        label={label}
        style={styles.half}
      />
    );
  }

  return (
    <>
      <TextField
        {...getFieldProps('street')}
        label="Street"
        multiline
        autoFocus={shouldAutoFocus}
      />
      <Divider />
      <View style={styles.pair}>
        {renderField('city', 'City')}
        {renderField('region', 'Region')}
      </View>
      <Divider />
      <View style={styles.pair}>
        {renderField('postcode', 'Postcode')}
        {renderField('country', 'Country')}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
});
