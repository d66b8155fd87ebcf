import { useFileExport } from './useFileExport';

import { useAccount } from '~/hooks/useAccount';
import { useServices } from '~/hooks/useServices';
import { useTimeZone } from '~/hooks/useTimeZone';
import { buildRotaCalendar } from '~/services/export/rotaCalendar';

export interface RotaExport {
  /** False without a trip, leave, activity or event: iCalendar requires at least one. */
  canExport: boolean;
  isExporting: boolean;
  exportRota(): Promise<void>;
}

export function useRotaExport(): RotaExport {
  const { clock } = useServices();
  const account = useAccount();
  const timeZone = useTimeZone();
  const { isExporting, exportFile } = useFileExport('rota');
  const { trips, leaves, activities, events } = account;
  return {
    canExport: [trips, leaves, activities, events].some((records) => records.length > 0),
    isExporting,
    exportRota: () => exportFile(() => buildRotaCalendar(account, timeZone, clock.now())),
  };
}
