import { FormatContext } from '~/contexts/FormatContext';
import { useRequiredContext } from '~/contexts/useRequiredContext';
import type { Formatter } from '~/services/locale/formatter';

export function useFormat(): Formatter {
  return useRequiredContext(FormatContext, 'FormatProvider');
}
