import type { ListSchema } from '../../domain/list';
import type { TaskControl } from '../../domain/progress';
import { encodeFoldedLines } from '../../formats/vcard/contentLines';
import { VcardWriter } from '../../formats/vcard/VcardWriter';
import type { FileWriter } from '../../services/FileWriter';
import type { Services } from '../../services/Services';
import {
  createDatedName,
  createExportFile,
  ExportCounts,
  ExportResult,
} from './exportFiles';
import { readContactPages } from './readContactPages';

/** The contacts to export, in order. A `CurrentView` is one. */
export interface ExportSource {
  schema: ListSchema;
  contactIds: string[];
}

export async function writeVcards(
  services: Services,
  writer: FileWriter,
  { schema, contactIds }: ExportSource,
  includesDefinitions: boolean,
  control: TaskControl,
): Promise<ExportCounts> {
  const { photos } = services;
  const vcardWriter = new VcardWriter(schema);
  const missingPhotoRefs = new Set<string>();
  let contactCount = 0;
  await readContactPages(services, contactIds, control, async contacts => {
    let cards = '';
    for (const contact of contacts) {
      const { photoRef } = contact;
      let photo: string | null = null;
      if (photoRef !== null && (await photos.hasPhoto(photoRef))) {
        photo = await photos.readPhoto(photoRef);
      } else if (photoRef !== null) {
        missingPhotoRefs.add(photoRef);
      }
      const definesFields = includesDefinitions && contactCount === 0;
      cards += vcardWriter.formatCard(contact, { photo, definesFields });
      contactCount += 1;
      // This keeps one photo in memory at a time.
      if (photo !== null) {
        await writer.writeBytes(encodeFoldedLines(cards));
        cards = '';
      }
    }
    await writer.writeBytes(encodeFoldedLines(cards));
  });
  return { contactCount, missingPhotoCount: missingPhotoRefs.size };
}

export function exportVcard(
  services: Services,
  source: ExportSource,
  control: TaskControl = {},
): Promise<ExportResult> {
  const baseName = createDatedName(services, source.schema.list.name);
  return createExportFile(services, 'vcard', baseName, writer =>
    writeVcards(services, writer, source, true, control),
  );
}
