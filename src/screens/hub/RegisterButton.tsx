import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RegistrationStatus } from '../../api/generated/endpoints';
import { Button } from '../../components/ui';
import { useRegistrationDrafts } from '../../hooks/useRegistrationDrafts';

interface RegisterButtonProps {
  eventId: string;
  /** The status of the user's entry, when they have submitted one. */
  status: RegistrationStatus | undefined;
}

export function RegisterButton({ eventId, status }: RegisterButtonProps) {
  const { t } = useTranslation('registration');
  const navigation = useNavigation();
  const hasDraft = useRegistrationDrafts().some((draft) => draft.eventId === eventId);

  return status ? (
    <Button
      label={t('entryStatus', { status: t(`status.${status}`) })}
      icon="document-text-outline"
      variant="secondary"
      onPress={() => navigation.navigate('RegistrationStatus', { eventId })}
      style={styles.button}
    />
  ) : (
    <Button
      label={t(hasDraft ? 'continueEntry' : 'register')}
      icon="create-outline"
      onPress={() => navigation.navigate('Registration', { eventId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
