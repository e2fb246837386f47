import { toIntlTimeZone } from './timeZoneAliases';

/** Constructing an Intl formatter is slow on Hermes, so each set of options is built once. */
function memoizeByOptions<Options, Formatter>(createFormatter: (options: Options) => Formatter) {
  const formatters = new Map<string, Formatter>();
  return (options: Options): Formatter => {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? createFormatter(options);
    formatters.set(key, formatter);
    return formatter;
  };
}

export const getNumberFormat = memoizeByOptions(
  ({ tag, ...options }: Intl.NumberFormatOptions & { tag: string }) =>
    new Intl.NumberFormat(tag, options),
);

export const getDateTimeFormat = memoizeByOptions(
  ({ tag, timeZone, ...options }: Intl.DateTimeFormatOptions & { tag: string }) =>
    new Intl.DateTimeFormat(tag, {
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone: timeZone && toIntlTimeZone(timeZone),
      ...options,
    }),
);
