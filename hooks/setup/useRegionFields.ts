import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import type { RegionValues } from '~/domain/profile/regionInput';
import { useField } from '~/hooks/forms/useField';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { getTimeZoneCity } from '~/locales/timeZoneText';
import { getDefaultRegionCode, getStoredTimeZone } from '~/services/regionDefaults';
import { findTimeZoneGroup } from '~/services/timeZones';

export interface SelectBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
}

export interface RegionBindings {
  country: SelectBinding<string>;
  region: SelectBinding<string | null>;
  timeZone: SelectBinding<string>;
}

/** Connects the three region pickers to the surrounding form. */
export function useRegionFields(): RegionBindings {
  const { control } = useFormContext<RegionValues>();
  const { locale } = useFormat();
  const country = useField(control, 'countryCode');
  const region = useField(control, 'regionCode');
  const timeZone = useField(control, 'timeZone');
  const [unsupportedError, setUnsupportedError] = useState<string>();

  function changeCountry(countryCode: string): void {
    if (countryCode !== country.value) {
      country.onChange(countryCode);
      region.onChange(getDefaultRegionCode(countryCode));
    }
  }

  function changeTimeZone(name: string): void {
    const storedName = getStoredTimeZone(name, locale);
    if (storedName) {
      setUnsupportedError(undefined);
      timeZone.onChange(storedName);
    } else {
      setUnsupportedError(t('setup.region.unsupportedTimeZone', { city: getTimeZoneCity(name) }));
    }
  }

  return {
    country: { value: country.value, error: country.error, onChange: changeCountry },
    region: { value: region.value, error: region.error, onChange: region.onChange },
    timeZone: {
      value: findTimeZoneGroup(timeZone.value)?.name ?? timeZone.value,
      error: unsupportedError ?? timeZone.error,
      onChange: changeTimeZone,
    },
  };
}
