import { createContext, ReactNode, useContext, useEffect } from 'react';
import { View } from 'react-native';
import { useScrollIntoView } from './useScrollIntoView';

/** The key of the first error of the last refused Save. Each refusal provides a new object. */
export const FirstErrorContext = createContext<{ key: string } | null>(null);

interface ErrorAnchorProps {
  errorKey: string;
  children: ReactNode;
}

/** Scrolls `children` into view when Save is refused because of `errorKey`. */
export function ErrorAnchor({ errorKey, children }: ErrorAnchorProps) {
  const firstError = useContext(FirstErrorContext);
  const { ref, scrollIntoView } = useScrollIntoView();
  useEffect(() => {
    if (firstError?.key === errorKey) {
      scrollIntoView();
    }
  }, [firstError, errorKey, scrollIntoView]);
  return (
    <View ref={ref} collapsable={false}>
      {children}
    </View>
  );
}
