import { type SaveWithUndo, UndoContext } from '~/contexts/UndoContext';
import { useRequiredContext } from '~/contexts/useRequiredContext';

export function useSaveWithUndo(): SaveWithUndo {
  return useRequiredContext(UndoContext, 'UndoProvider');
}
