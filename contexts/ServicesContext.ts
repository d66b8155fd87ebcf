import { createContext } from 'react';

import type { AppServices } from '~/services/appServices';

export const ServicesContext = createContext<AppServices | null>(null);
