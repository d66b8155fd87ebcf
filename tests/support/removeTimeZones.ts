/** Makes `Intl` behave as on a phone whose time zone database lacks `timeZones`. */
export function removeTimeZones(...timeZones: string[]) {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (timeZones.includes(options?.timeZone ?? '')) {
      throw new RangeError(`Invalid time zone: ${options?.timeZone}`);
    }
    return new DateTimeFormat(locale, options);
  });
}
