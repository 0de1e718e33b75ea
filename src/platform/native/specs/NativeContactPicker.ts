import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with the selected contacts as `NativeContact` objects, and with none when the user cancels. */
  pickContacts(): Promise<Object[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ContactPicker');
