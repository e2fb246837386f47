import { Linking, Platform } from 'react-native';

import { i18n } from '../../i18n/i18n';
import { showErrorToast } from '../feedback/toast';

async function openPhoneUrl(url: string, phoneNumber: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(i18n.t('sos:dialFailed', { phoneNumber }));
  }
}

export function startCall(phoneNumber: string): Promise<void> {
  return openPhoneUrl(`tel:${phoneNumber}`, phoneNumber);
}

export function composeSms(phoneNumber: string, text: string): Promise<void> {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return openPhoneUrl(
    `sms:${phoneNumber}${separator}body=${encodeURIComponent(text)}`,
    phoneNumber,
  );
}
