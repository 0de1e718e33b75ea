import { View } from 'react-native';
import { Section, TextField } from '../../components/ui';
import { ContactEdit, NAME_KEYS, NameKey } from '../../domain/contactEdit';
import { createThemedStyles } from '../../theme';
import { ErrorAnchor } from './ErrorAnchor';
import { PhotoButton } from './PhotoButton';
import type { ChangeDraft } from './useDraft';
import { useFocusChain } from './useFocusChain';
import type { PhotoPickerController } from './usePhotoPicker';

interface NameSectionProps {
  edit: ContactEdit;
  changeDraft: ChangeDraft;
  photoPicker: PhotoPickerController;
  error: string | undefined;
  shouldAutoFocus: boolean;
}

/** The photo, the name parts, the company and the title. */
export function NameSection({
  edit,
  changeDraft,
  photoPicker,
  error,
  shouldAutoFocus,
}: NameSectionProps) {
  const styles = useStyles();
  const getChainProps = useFocusChain(NAME_KEYS);

  function renderField(key: NameKey, label: string) {
    return (
      <TextField
        {...getChainProps(key)}
        label={label}
        value={edit.draft[key]}
        autoFocus={shouldAutoFocus && key === 'givenName'}
        autoCapitalize="words"
        autoCorrect={false}
        // Autofill would offer the user's own name.
        autoComplete="off"
        onChangeText={text => changeDraft(() => ({ [key]: text }))}
      />
    );
  }

  return (
    <>
      <ErrorAnchor errorKey="name">
        <View style={styles.identity}>
          <PhotoButton
            edit={edit}
            picker={photoPicker}
            onRemove={() => changeDraft(() => ({ photoRef: null }))}
          />
          <Section error={error} style={styles.names}>
            {renderField('givenName', 'First name')}
            {renderField('middleName', 'Middle name')}
            {renderField('familyName', 'Last name')}
          </Section>
        </View>
      </ErrorAnchor>
      <Section>
        {renderField('company', 'Company')}
        {renderField('title', 'Title')}
      </Section>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'flex-start' },
  names: { flex: 1, marginLeft: spacing.md },
}));
