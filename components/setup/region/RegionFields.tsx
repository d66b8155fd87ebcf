import type { ReactElement } from 'react';

import { RegionPreview } from './RegionPreview';
import { SelectField } from './SelectField';

import { useRegionFields } from '~/hooks/setup/useRegionFields';
import { useRegionOptions } from '~/hooks/setup/useRegionOptions';
import { t } from '~/locales';

/** The holiday country, its region where holidays differ, and the time zone. */
export function RegionFields(): ReactElement {
  const { country, region, timeZone } = useRegionFields();
  const options = useRegionOptions(country.value);
  return (
    <>
      <SelectField
        icon="earth"
        label={t('setup.region.country')}
        placeholder={t('setup.region.chooseCountry')}
        searchPlaceholder={t('setup.region.searchCountry')}
        noMatchMessage={t('setup.region.noMatch')}
        options={options.countries}
        {...country}
      />
      {options.regions.length > 0 && (
        <SelectField
          icon="map-marker-outline"
          label={t('setup.region.region')}
          placeholder={t('setup.region.chooseRegion')}
          searchPlaceholder={t('setup.region.searchRegion')}
          noMatchMessage={t('setup.region.noMatch')}
          options={options.regions}
          {...region}
        />
      )}
      <SelectField
        icon="clock-outline"
        label={t('setup.region.timeZone')}
        placeholder={t('setup.region.chooseTimeZone')}
        searchPlaceholder={t('setup.region.searchTimeZone')}
        noMatchMessage={t('setup.region.noTimeZoneMatch')}
        options={options.timeZones}
        {...timeZone}
      />
      <RegionPreview
        countryCode={country.value}
        regionCode={region.value}
        timeZone={timeZone.value}
      />
    </>
  );
}
