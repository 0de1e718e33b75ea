import { useMemo } from 'react';
import type { ColumnActions } from '../../components/table/ColumnActions';
import { ContactTable } from '../../components/table/ContactTable';
import type { TableRows } from '../../components/table/useTableRows';
import { cycleSort } from '../../domain/columns';
import type { ListSchema } from '../../domain/list';
import { getEffectiveSortLevels } from '../../domain/sortLevels';
import { useViewState } from '../../hooks/useViewState';
import type { ColumnLayout } from './useColumnLayout';
import { useTableMarks } from './useTableMarks';

interface ListTableProps {
  schema: ListSchema;
  layout: ColumnLayout;
  rows: TableRows;
  selectedContactId: string | undefined;
  onOpenContact(contactId: string): void;
}

/** Connects the table to the list's sort, layout and marks. */
export function ListTable({ layout, ...tableProps }: ListTableProps) {
  const { schema, rows } = tableProps;
  const [{ sortLevels }, changeView] = useViewState(schema.list.id);
  const marks = useTableMarks(schema.list.id, rows.contactIds);
  const columnActions = useMemo(
    (): ColumnActions => ({
      moveColumn: layout.moveColumn,
      resizeColumn: layout.resizeColumn,
      sortByColumn: fieldKey => {
        const levels = getEffectiveSortLevels(schema, { sortLevels });
        changeView({ sortLevels: cycleSort(levels, fieldKey) });
      },
    }),
    [layout, schema, sortLevels, changeView],
  );
  return (
    <ContactTable
      columns={layout.columns}
      columnActions={columnActions}
      {...marks}
      {...tableProps}
    />
  );
}
