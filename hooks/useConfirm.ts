import { ConfirmContext, type RequestConfirmation } from '~/contexts/ConfirmContext';
import { useRequiredContext } from '~/contexts/useRequiredContext';

export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
