import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RegistrationProgress } from '../../api/generated/endpoints';
import { EntryPlate } from '../../components/registration/EntryPlate';
import { RegistrationStatusBadge } from '../../components/registration/RegistrationStatusBadge';
import {
  Badge,
  Button,
  Card,
  ConfirmDialog,
  Divider,
  Icon,
  ProgressBar,
  Text,
} from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../store/hooks';
import { draftRemoved, type RegistrationDraft } from '../../store/registrationDraftsSlice';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { STEPS } from './flow/entryRules';

interface CardHeadingProps {
  title: string;
  subtitle: string;
  badge: ReactNode;
}

function CardHeading({ title, subtitle, badge }: CardHeadingProps) {
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {badge}
    </View>
  );
}

export function RegistrationCard({ registration }: { registration: RegistrationProgress }) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const navigation = useNavigation();
  const { eventId, status, raceNumber, eventStartDate, eventEndDate } = registration;
  const amount = format.money(registration.amountDue, registration.currency);

  return (
    <Card
      onPress={() => navigation.navigate('RegistrationStatus', { eventId })}
      style={styles.card}
    >
      <CardHeading
        title={registration.eventName}
        subtitle={format.dateRange(eventStartDate, eventEndDate, { hasYear: true })}
        badge={<RegistrationStatusBadge status={status} />}
      />
      <Divider />
      <View style={styles.row}>
        <EntryPlate registration={registration} />
        <View style={styles.fill}>
          <Text variant="bodyStrong">
            {t(`entries.nextStep.${status}`, { amount, raceNumber })}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {joinDetails(registration.categoryName, registration.vehicle)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
    </Card>
  );
}

export function DraftCard({ draft }: { draft: RegistrationDraft }) {
  const { t } = useTranslation('registration');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { eventId, eventName, stepIndex } = draft;
  const stepText = t('flow.step', { currentStep: stepIndex + 1, stepCount: STEPS.length });

  return (
    <Card style={styles.card}>
      <CardHeading
        title={eventName}
        subtitle={joinDetails(stepText, t('entries.onThisPhone'))}
        badge={<Badge label={t('entries.unsent')} tone="neutral" />}
      />
      <ProgressBar progress={(stepIndex + 1) / STEPS.length} label={stepText} />
      <View style={styles.row}>
        <Button
          label={t('entries.discard')}
          variant="secondary"
          size="small"
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label={t('continueEntry')}
          size="small"
          onPress={() => navigation.navigate('Registration', { eventId })}
          style={styles.fill}
        />
      </View>
      <ConfirmDialog
        visible={isConfirming}
        title={t('entries.discardTitle')}
        message={t('entries.discardMessage', { eventName })}
        confirmLabel={t('entries.discardConfirm')}
        isDestructive
        onConfirm={() => dispatch(draftRemoved(eventId))}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
