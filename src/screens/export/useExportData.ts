import debounce from 'lodash/debounce';
import { useCallback, useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { completeSettings, resolveColumns } from '../../domain/columns';
import type { Field } from '../../domain/field';
import type { WidthClass } from '../../domain/layout';
import type { ListSchema } from '../../domain/list';
import type { CurrentView } from '../../hooks/useCurrentView';
import { QueryResult, useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { SCHEMA_RECORD_TYPES } from '../../hooks/useListSchema';
import { useViewState } from '../../hooks/useViewState';
import { getColumnSettings } from '../../repositories/LayoutRepository';
import { getListSchema } from '../../repositories/ListRepository';
import {
  ContactCounts,
  getContactCounts,
} from '../../repositories/view/ListCountsRepository';
import { listViewRecordTypes } from '../../repositories/view/ViewCache';
import {
  countPhotos,
  PhotoCounts,
} from '../../usecases/export/CountPhotosUseCase';

/** While photos download, the counts are read again once they pause for this long. */
const PHOTO_DEBOUNCE_MS = 1000;

export interface ExportData {
  schema: ListSchema;
  currentView: CurrentView;
  /** The table's columns, in their order. */
  visibleFields: Field[];
  counts: ContactCounts;
  viewPhotos: PhotoCounts;
  listPhotos: PhotoCounts;
}

/** One consistent reading of what each format would export. `data` is null when the list is deleted. */
export function useExportData(
  listId: string,
  widthClass: WidthClass,
): QueryResult<ExportData | null> {
  const { photos, views } = useServices();
  const [view] = useViewState(listId);
  const query = useDatabaseQuery(
    useCallback(
      async sql => {
        const schema = await getListSchema(sql, listId);
        if (schema === null) {
          return null;
        }
        const currentView = await views.getCurrentView(sql, listId, view);
        const settings = completeSettings(
          await getColumnSettings(sql, listId, widthClass),
          schema.fields,
          widthClass,
        );
        return {
          schema,
          currentView,
          visibleFields: resolveColumns(settings, schema.fields)
            .filter(column => column.visible)
            .map(column => column.field),
          counts: await getContactCounts(sql, listId),
          ...(await countPhotos(sql, photos, listId, currentView.contactIds)),
        };
      },
      [listId, photos, view, views, widthClass],
    ),
    [...SCHEMA_RECORD_TYPES, ...listViewRecordTypes(view), 'list_layout'],
  );

  const { retry } = query;
  useEffect(() => {
    const refresh = debounce(retry, PHOTO_DEBOUNCE_MS);
    const unsubscribe = photos.subscribe(() => refresh());
    return () => {
      unsubscribe();
      refresh.cancel();
    };
  }, [photos, retry]);
  return query;
}
