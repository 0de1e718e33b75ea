import { IconButton, useOverlay } from '../../components/ui';
import type { ListSchema } from '../../domain/list';
import { SortEditorSheet } from '../search/SortEditorSheet';

interface SortButtonProps {
  schema: ListSchema | undefined;
}

export function SortButton({ schema }: SortButtonProps) {
  const sheet = useOverlay();
  return (
    <>
      <IconButton icon="sort" label="Sort" {...sheet.triggerProps} />
      {schema && <SortEditorSheet schema={schema} {...sheet.overlayProps} />}
    </>
  );
}
