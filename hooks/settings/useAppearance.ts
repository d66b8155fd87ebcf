import { AppearanceContext, type AppearanceSetting } from '~/contexts/AppearanceContext';
import { useRequiredContext } from '~/contexts/useRequiredContext';

export function useAppearance(): AppearanceSetting {
  return useRequiredContext(AppearanceContext, 'AppearanceProvider');
}
