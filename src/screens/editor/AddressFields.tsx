import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, TextField, TextFieldProps } from '../../components/ui';
import type { MethodContent } from '../../domain/method';
import { useFocusChain } from './useFocusChain';

const KEYS = [
  'firstLine',
  'otherLines',
  'city',
  'region',
  'postcode',
  'country',
] as const;

interface AddressFieldsProps {
  address: MethodContent;
  shouldAutoFocus: boolean;
  onChange: (changes: Partial<MethodContent>) => void;
}

function joinStreet(firstLine: string, otherLines: string): string {
  return otherLines === '' ? firstLine : `${firstLine}\n${otherLines}`;
}

export function AddressFields({
  address,
  shouldAutoFocus,
  onChange,
}: AddressFieldsProps) {
  const getChainProps = useFocusChain(KEYS);
  const [firstLine, ...remainingLines] = address.street.split('\n');
  const otherLines = remainingLines.join('\n');
  // An imported street can have more than two lines.
  const [hasManyLines] = useState(remainingLines.length > 1);

  function getFieldProps(key: (typeof KEYS)[number]): Partial<TextFieldProps> {
    return {
      ...getChainProps(key),
      autoCapitalize: key === 'postcode' ? 'characters' : 'words',
      autoCorrect: false,
      autoComplete: 'off',
    };
  }

  function renderField(
    key: 'city' | 'region' | 'postcode' | 'country',
    label: string,
  ) {
    return (
      <TextField
        {...getFieldProps(key)}
        label={label}
        value={address[key]}
        onChangeText={text => onChange({ [key]: text })}
        style={styles.half}
      />
    );
  }

  return (
    <>
      <TextField
        {...getFieldProps('firstLine')}
        label="Street"
        value={firstLine}
        autoFocus={shouldAutoFocus}
        onChangeText={text =>
          onChange({ street: joinStreet(text, otherLines) })
        }
      />
      <Divider />
      <TextField
        {...getFieldProps('otherLines')}
        label="Apartment, suite or floor"
        value={otherLines}
        multiline={hasManyLines}
        onChangeText={text => onChange({ street: joinStreet(firstLine, text) })}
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
