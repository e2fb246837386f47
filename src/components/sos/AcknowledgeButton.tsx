import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAcknowledgeSosAlertMutation } from '../../api/generated/endpoints';
import { showErrorToast } from '../feedback/toast';
import { Button } from '../ui';

interface AcknowledgeButtonProps {
  alertId: string;
  style?: StyleProp<ViewStyle>;
}

export function AcknowledgeButton({ alertId, style }: AcknowledgeButtonProps) {
  const { t } = useTranslation('sos');
  const [acknowledgeAlert, { isLoading }] = useAcknowledgeSosAlertMutation();

  return (
    <Button
      label={t('acknowledge')}
      variant="danger"
      isLoading={isLoading}
      onPress={() => acknowledgeAlert({ alertId }).unwrap().catch(showErrorToast)}
      style={style}
    />
  );
}
