import type { TFunction } from 'i18next';

import { formatCalendarDate, formatDateRange } from './calendarDate';
import { countryNamesByLanguage } from './countryNames';
import { dateLocalesByLanguage, type DateStyle } from './dateLocales';
import { getDateTimeFormat, getNumberFormat } from './intlFormats';

const KM_PER_MILE = 1.609344;
const FEET_PER_MILE = 5280;
const METERS_PER_FOOT = 0.3048;

const intlTagsByLanguage = { en: 'en-GB', es: 'es-ES', fr: 'fr-FR' };

/** An ISO 8601 string with an offset, epoch milliseconds or a `Date`. */
type Instant = string | number | Date;

interface Quantity {
  value: string;
  unit: string;
}

interface FormatterSettings {
  language: keyof typeof intlTagsByLanguage;
  units: 'metric' | 'imperial';
  t: TFunction<'ui'>;
}

function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

export function createFormatters({ language, units, t }: FormatterSettings) {
  const tag = intlTagsByLanguage[language];
  const locale = dateLocalesByLanguage[language];
  const countryNames = countryNamesByLanguage[language];
  const isMetric = units === 'metric';

  const metersPerShortUnit = isMetric ? 1 : METERS_PER_FOOT;
  /** Whole metres or feet, for a length that the user edits. */
  const shortUnit = {
    symbol: t(isMetric ? 'units.meter' : 'units.foot'),
    fromMeters: (distanceM: number) => Math.round(distanceM / metersPerShortUnit),
    toMeters: (distance: number) => Math.round(distance * metersPerShortUnit),
  };

  function formatNumber(value: number, maximumFractionDigits = 0, minimumFractionDigits = 0) {
    return getNumberFormat({ tag, maximumFractionDigits, minimumFractionDigits }).format(value);
  }

  function getDistanceParts(distanceKm: number): Quantity {
    const distance = isMetric ? distanceKm : distanceKm / KM_PER_MILE;
    const shortDistance = Math.round(distance * (isMetric ? 1000 : FEET_PER_MILE));
    if (shortDistance < 1000) {
      return { value: formatNumber(shortDistance), unit: shortUnit.symbol };
    }
    const fractionDigits = distance < 10 ? 2 : distance < 100 ? 1 : 0;
    return {
      value: formatNumber(distance, fractionDigits),
      unit: t(isMetric ? 'units.kilometer' : 'units.mile'),
    };
  }

  function getWholeDistanceParts(distanceKm: number): Quantity {
    return isMetric
      ? { value: formatNumber(distanceKm), unit: t('units.kilometer') }
      : { value: formatNumber(distanceKm / KM_PER_MILE), unit: t('units.mile') };
  }

  function getSpeedParts(speedKmh: number): Quantity {
    return isMetric
      ? { value: formatNumber(speedKmh), unit: t('units.kilometerPerHour') }
      : { value: formatNumber(speedKmh / KM_PER_MILE), unit: t('units.milePerHour') };
  }

  function formatAge(elapsedMs: number): string {
    const seconds = Math.floor(elapsedMs / 1000);
    if (seconds < 5) return t('age.now');
    if (seconds < 60) return t('age.seconds', { value: seconds });
    if (seconds < 3600) return t('age.minutes', { value: Math.floor(seconds / 60) });
    if (seconds < 86_400) return t('age.hours', { value: Math.floor(seconds / 3600) });
    return t('age.days', { count: Math.floor(seconds / 86_400) });
  }

  function formatMoney(amount: number, currency: string): string {
    return getNumberFormat({ tag, style: 'currency', currency }).format(amount);
  }

  function formatFileSize(sizeBytes: number): string {
    if (sizeBytes < 1e6)
      return `${formatNumber(Math.ceil(sizeBytes / 1e3))} ${t('units.kilobyte')}`;
    if (sizeBytes < 1e9) return `${formatNumber(sizeBytes / 1e6, 1)} ${t('units.megabyte')}`;
    return `${formatNumber(sizeBytes / 1e9, 1)} ${t('units.gigabyte')}`;
  }

  return {
    date: (calendarDate: string, style: DateStyle = 'medium') =>
      formatCalendarDate(calendarDate, style, locale),
    dateRange: (startDate: string, endDate: string, options?: { hasYear?: boolean }) =>
      formatDateRange(startDate, endDate, { locale, ...options }),
    clockTime: (instant: Instant, options?: { timeZone?: string; hasSeconds?: boolean }) =>
      getDateTimeFormat({
        tag,
        timeZone: options?.timeZone,
        second: options?.hasSeconds ? '2-digit' : undefined,
      }).format(new Date(instant)),
    /** Has no-break spaces, so that a line never ends inside it. */
    dateTime: (instant: Instant, options?: { timeZone?: string }) =>
      getDateTimeFormat({ tag, day: 'numeric', month: 'short', ...options })
        .format(new Date(instant))
        .replaceAll(' ', '\u00a0'),
    age: formatAge,
    money: formatMoney,
    /** Reads "Free" for zero. */
    price: (amount: number, currency: string) =>
      amount > 0 ? formatMoney(amount, currency) : t('free'),
    number: formatNumber,
    distance: (distanceKm: number) => joinQuantity(getDistanceParts(distanceKm)),
    distanceParts: getDistanceParts,
    shortDistance: (distanceM: number) =>
      joinQuantity({
        value: formatNumber(shortUnit.fromMeters(distanceM)),
        unit: shortUnit.symbol,
      }),
    shortUnit,
    speed: (speedKmh: number) => joinQuantity(getSpeedParts(speedKmh)),
    speedParts: getSpeedParts,
    wholeDistanceParts: getWholeDistanceParts,
    ordinal: (rank: number) => t('rank', { count: rank, ordinal: true }),
    fileSize: formatFileSize,
    country: (countryCode: string) => countryNames[countryCode] ?? countryCode,
    countryNames,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
