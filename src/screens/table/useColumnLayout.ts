import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  Column,
  completeSettings,
  moveSetting,
  resolveColumns,
  updateSetting,
} from '../../domain/columns';
import type { Field } from '../../domain/field';
import type { ColumnSetting, WidthClass } from '../../domain/layout';
import { useAction } from '../../hooks/useAction';
import { QueryResult, useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useWidthClass } from '../../hooks/useWidthClass';
import { getColumnSettings } from '../../repositories/LayoutRepository';
import { saveColumnSettings } from '../../usecases/columns/SaveColumnsUseCase';

export interface ColumnLayout {
  widthClass: WidthClass;
  /** Every field in the user's order, hidden ones included. */
  columns: Column[];
  setColumnVisible(fieldKey: string, visible: boolean): void;
  moveColumn(fieldKey: string, targetKey: string): void;
  resizeColumn(fieldKey: string, width: number): void;
  resetColumns(): void;
}

/** The columns of the width class in which the list was opened. A change shows at once, and reverts if it cannot be saved. */
export function useColumnLayout(
  listId: string,
  fields: Field[] | undefined,
): QueryResult<ColumnLayout> {
  const services = useServices();
  const runAction = useAction();
  const [widthClass] = useState(useWidthClass());
  const query = useDatabaseQuery(
    useCallback(
      sql => getColumnSettings(sql, listId, widthClass),
      [listId, widthClass],
    ),
    ['list_layout'],
  );
  const [pendingSettings, setPendingSettings] = useState<ColumnSetting[]>();
  const pendingWriteCountRef = useRef(0);
  useEffect(() => {
    if (pendingWriteCountRef.current === 0) {
      setPendingSettings(undefined);
    }
  }, [query.data]);

  const currentSettings = pendingSettings ?? query.data;
  const layout = useMemo((): ColumnLayout | undefined => {
    if (!currentSettings || !fields) {
      return undefined;
    }
    const settings = completeSettings(currentSettings, fields, widthClass);

    async function saveSettings(next: ColumnSetting[], message?: string) {
      setPendingSettings(next);
      pendingWriteCountRef.current += 1;
      const isSaved = await runAction(
        () => saveColumnSettings(services, listId, widthClass, next),
        message,
      );
      pendingWriteCountRef.current -= 1;
      if (!isSaved) {
        setPendingSettings(undefined);
      }
    }

    return {
      widthClass,
      columns: resolveColumns(settings, fields),
      setColumnVisible: (fieldKey, visible) =>
        saveSettings(updateSetting(settings, fieldKey, { visible })),
      moveColumn: (fieldKey, targetKey) =>
        saveSettings(moveSetting(settings, fieldKey, targetKey)),
      resizeColumn: (fieldKey, width) =>
        saveSettings(updateSetting(settings, fieldKey, { width })),
      resetColumns: () => saveSettings([], 'Columns reset'),
    };
  }, [currentSettings, fields, listId, runAction, services, widthClass]);

  return { ...query, data: layout };
}
