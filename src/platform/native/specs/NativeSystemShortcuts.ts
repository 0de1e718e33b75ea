import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores `contactsJson`, an array of `ShortcutContact`, for the "Open contact" shortcut. */
  publishContacts(contactsJson: string): Promise<void>;
  /** Returns, once, the link that arrived before JavaScript listened for links. */
  takeInitialLink(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SystemShortcuts');
