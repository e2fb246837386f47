import { getErrorCode, getErrorDetails, isNetworkError } from '../api/errors';
import { i18n } from './i18n';
import { en } from './locales/en';

const namespaces = Object.keys(en) as (keyof typeof en)[];

/** Returns the user's text for a failed request: `errors.<code>` from any namespace. */
export function getErrorMessage(error: unknown): string {
  if (isNetworkError(error)) return i18n.t('errors.network');

  return i18n.t(`errors.${getErrorCode(error)}`, {
    ns: namespaces,
    replace: getErrorDetails(error),
    defaultValue: i18n.t('errors.unknown'),
  });
}
