import noop from 'lodash/noop';

import type { Haptics } from '~/services/interaction/haptics';

export const silentHaptics: Haptics = { signalSelection: noop, signalSuccess: noop };
