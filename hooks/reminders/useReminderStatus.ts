import type { ReminderScheduling } from './useReminderScheduling';

import { ReminderContext } from '~/contexts/ReminderContext';
import { useRequiredContext } from '~/contexts/useRequiredContext';

export function useReminderStatus(): ReminderScheduling {
  return useRequiredContext(ReminderContext, 'ReminderProvider');
}
