import { act, render, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { UiProvider } from '../../src/components/ui';

function UiWrapper({ children }: { children: ReactNode }) {
  return <UiProvider appearance="light">{children}</UiProvider>;
}

/** Renders `element` with the design system's providers and no services. */
export function renderWithUi(element: ReactElement) {
  return render(element, { wrapper: UiWrapper });
}

/** Renders `useValue` with the design system's providers; `screen` queries its dialogs and toasts. */
export function renderHookWithUi<Value>(useValue: () => Value) {
  return renderHook(useValue, { wrapper: UiWrapper });
}

/** Resizes the simulated window. */
export function setWindowWidth(width: number) {
  const size = { width, height: 900, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}
