import moment from 'moment-timezone'

/** Returns `Select` options for the zones that countries use, UTC and `currentTimeZone`. */
export function getTimeZoneOptions (currentTimeZone) {
  const countryZones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country))
  return [...new Set([...countryZones, 'UTC', currentTimeZone])].sort().map((timeZone) => {
    return { value: timeZone, label: timeZone.replaceAll('_', ' ') }
  })
}
