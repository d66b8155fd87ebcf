import isEqual from 'lodash/isEqual';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { getDateParts } from '~/domain/dates';
import { useServices } from '~/hooks/useServices';
import { useToday } from '~/hooks/useToday';
import { createFormatter, type Formatter } from '~/services/locale/formatter';

export const FormatContext = createContext<Formatter | null>(null);

export function FormatProvider({ children }: PropsWithChildren): ReactElement {
  const { getLocale } = useServices();
  const [locale, setLocale] = useState(getLocale);
  const { year } = getDateParts(useToday());

  // The phone's locale and time zone can change while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      const nextLocale = getLocale();
      setLocale((current) => (isEqual(current, nextLocale) ? current : nextLocale));
    });
    return () => subscription.remove();
  }, [getLocale]);

  const formatter = useMemo(() => createFormatter(locale, year), [locale, year]);
  return <FormatContext value={formatter}>{children}</FormatContext>;
}
