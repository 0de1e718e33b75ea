import type { ColumnType } from '../../domain/field';
import type { SortLevel } from '../../domain/view';

type DirectionLabels = Record<SortLevel['direction'], string>;

const TEXT_LABELS: DirectionLabels = { asc: 'A to Z', desc: 'Z to A' };
const DATE_LABELS: DirectionLabels = {
  asc: 'Earliest first',
  desc: 'Latest first',
};
const LABELS_BY_TYPE: Partial<Record<ColumnType, DirectionLabels>> = {
  number: { asc: 'Low to high', desc: 'High to low' },
  phone: { asc: '0 to 9', desc: '9 to 0' },
  bool: { asc: 'No first', desc: 'Yes first' },
  date: DATE_LABELS,
  datetime: DATE_LABELS,
};

export function describeSortDirection(
  type: ColumnType,
  direction: SortLevel['direction'],
): string {
  return (LABELS_BY_TYPE[type] ?? TEXT_LABELS)[direction];
}
