import { useRef } from 'react';
import type { TextInput } from 'react-native';
import type { InputProps } from '../../components/ui';

/** Returns a function that gives each input of `keys` the props with which Enter moves to the next one. */
export function useFocusChain<Key extends string>(
  keys: readonly Key[],
): (key: Key) => InputProps {
  const inputsByKey = useRef<Partial<Record<Key, TextInput | null>>>({});
  return key => {
    const nextKey: Key | undefined = keys[keys.indexOf(key) + 1];
    return {
      ref: input => {
        inputsByKey.current[key] = input;
      },
      enterKeyHint: nextKey ? 'next' : 'done',
      submitBehavior: nextKey ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => nextKey && inputsByKey.current[nextKey]?.focus(),
    };
  };
}
