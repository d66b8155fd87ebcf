import { type ShowSnackbar, SnackbarContext } from '~/contexts/SnackbarContext';
import { useRequiredContext } from '~/contexts/useRequiredContext';

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}
