import type { SharedFile } from './fileSharing';

import { toIsoDate, type DayNumber } from '~/domain/dates';

const FILE_TYPES = {
  ledger: {
    extension: 'csv',
    mimeType: 'text/csv',
    uniformTypeId: 'public.comma-separated-values-text',
  },
  rota: { extension: 'ics', mimeType: 'text/calendar', uniformTypeId: 'com.apple.ical.ics' },
  records: { extension: 'json', mimeType: 'application/json', uniformTypeId: 'public.json' },
} as const;

export type ExportKind = keyof typeof FILE_TYPES;

/** Names the file after its kind and date, such as `shoredays-ledger-2027-03-10.csv`. */
export function createExportFile(kind: ExportKind, today: DayNumber, content: string): SharedFile {
  const { extension, mimeType, uniformTypeId } = FILE_TYPES[kind];
  const name = `shoredays-${kind}-${toIsoDate(today)}.${extension}`;
  return { name, mimeType, uniformTypeId, content };
}
