import type { IconName } from '../../components/ui';
import type { ExportFormat } from '../../usecases/export/exportFiles';

interface FormatDescription {
  title: string;
  description: string;
  icon: IconName;
  actionLabel: string;
  /** What the user can do with the finished file. */
  advice: string;
}

export const EXPORT_FORMATS: Record<ExportFormat, FormatDescription> = {
  vcard: {
    title: 'vCard',
    description: 'For other contacts apps',
    icon: 'card-account-details-outline',
    actionLabel: 'Export vCard',
    advice: 'Open it in any contacts app to add these people.',
  },
  csv: {
    title: 'CSV',
    description: 'For Excel and other spreadsheets',
    icon: 'table',
    actionLabel: 'Export CSV',
    advice: 'Open it in any spreadsheet app.',
  },
  archive: {
    title: 'Full archive',
    description: 'A backup of the whole list',
    icon: 'archive-outline',
    actionLabel: 'Export archive',
    advice:
      'Keep it somewhere other than this device. Import it to get the list back.',
  },
};
