import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';
import type { AnimatedStyle } from 'react-native-reanimated';
import type { Field } from '../../domain/field';
import type { CellFormat } from './cellValues';
import type { ContactRowCache } from './ContactRowCache';
import type { IdleQueue } from './IdleQueue';
import type { RowSearch } from './rowSearch';
import type { TableColumn } from './tableGeometry';

/** What all rows share. A change of it renders every row again. */
export interface RowEnvironment {
  rowCache: ContactRowCache;
  /** Completes the recycled rows once the scrolling pauses. */
  idleQueue: IdleQueue;
  rowHeight: number;
  firstColumn: TableColumn;
  /** The fields that are on screen without scrolling sideways. */
  shownFields: Field[];
  allFields: Field[];
  format: CellFormat;
  search: RowSearch;
  /** Keeps the mark box and the first column at the viewport's left edge. */
  pinnedStyle: AnimatedStyle<ViewStyle>;
  onOpenContact(contactId: string): void;
  onMarkContact(contactId: string, isMarked: boolean): void;
}

export const RowContext = createContext<RowEnvironment | null>(null);

export function useRowEnvironment(): RowEnvironment {
  const environment = useContext(RowContext);
  if (environment === null) {
    throw new Error('useRowEnvironment requires a RowContext provider');
  }
  return environment;
}
