import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type PressApplicant,
  useApprovePressRequestMutation,
} from '../../../api/generated/endpoints';
import { showErrorToast, showSuccessToast } from '../../../components/feedback/toast';
import { Avatar, Button, Card, Text } from '../../../components/ui';
import { useDetailsJoiner } from '../../../hooks/useDetailsJoiner';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';

interface PressRequestCardProps {
  request: PressApplicant;
  /** Opens the form that rejects a pending request or revokes an approved one. */
  onRefuse: () => void;
}

export function PressRequestCard({ request, onRefuse }: PressRequestCardProps) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const joinDetails = useDetailsJoiner();
  const [approveRequest, approval] = useApprovePressRequestMutation();
  const { id: requestId, status, version } = request;
  const name = request.displayName || request.email;

  async function approveAccess() {
    const { error } = await approveRequest({ requestId, pressDecision: { version } });
    if (error) showErrorToast(error);
    else showSuccessToast(t('press.approved', { name }));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={name} size={44} />
        <View style={styles.fill}>
          <Text variant="subheading">{name}</Text>
          <Text variant="caption" color="textSecondary" selectable>
            {joinDetails(
              request.displayName ? request.email : null,
              format.dateTime(request.requestedAt),
            )}
          </Text>
        </View>
      </View>
      <View>
        <Text variant="bodyStrong">{request.outlet}</Text>
        {request.note ? <Text color="textSecondary">{request.note}</Text> : null}
        {request.reason ? (
          <Text color="error">{t('press.reasonGiven', { reason: request.reason })}</Text>
        ) : null}
      </View>
      <View style={styles.row}>
        {(status === 'pending' || status === 'approved') && (
          <Button
            label={t(status === 'pending' ? 'press.reject.action' : 'press.revoke.action')}
            variant="dangerOutline"
            size="small"
            onPress={onRefuse}
          />
        )}
        {status !== 'approved' && (
          <Button
            label={t('approval.action')}
            variant={status === 'pending' ? 'primary' : 'secondary'}
            size="small"
            isLoading={approval.isLoading}
            onPress={approveAccess}
            style={styles.fill}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
