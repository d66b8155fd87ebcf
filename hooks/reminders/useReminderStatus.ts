import { ReminderContext } from '~/contexts/ReminderContext';
import { useRequiredContext } from '~/contexts/useRequiredContext';

import type { ReminderScheduling } from './useReminderScheduling';

export function useReminderStatus(): ReminderScheduling {
  return useRequiredContext(ReminderContext, 'ReminderProvider');
}
