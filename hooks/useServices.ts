import { ServicesContext } from '~/contexts/ServicesContext';
import { useRequiredContext } from '~/contexts/useRequiredContext';
import type { AppServices } from '~/services/appServices';

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
