import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RegistrationProgress, RegistrationStatus } from '../../api/generated/endpoints';
import { Card, Icon, type IconName, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { type ColorName, createStyles, spacing } from '../../theme';

const ICON_SIZE = 24;

const stateIcons = {
  done: { name: 'checkmark-circle', color: 'accent' },
  current: { name: 'time', color: 'warningText' },
  ahead: { name: 'ellipse-outline', color: 'textSecondary' },
  failed: { name: 'close-circle', color: 'error' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

interface Milestone {
  status: RegistrationStatus | 'withdrawn';
  state: keyof typeof stateIcons;
  reachedAt: string | null;
}

const lastMilestones: Record<RegistrationStatus, Omit<Milestone, 'reachedAt'>> = {
  draft: { status: 'withdrawn', state: 'failed' },
  submitted: { status: 'approved', state: 'ahead' },
  paid: { status: 'approved', state: 'current' },
  approved: { status: 'approved', state: 'done' },
  rejected: { status: 'rejected', state: 'failed' },
};

function listMilestones(registration: RegistrationProgress): Milestone[] {
  const { status, submittedAt, paidAt, decidedAt } = registration;
  const unpaidState = status === 'submitted' ? 'current' : 'ahead';
  return [
    { status: 'draft', state: 'done', reachedAt: null },
    { status: 'submitted', state: 'done', reachedAt: submittedAt },
    { status: 'paid', state: paidAt ? 'done' : unpaidState, reachedAt: paidAt },
    { ...lastMilestones[status], reachedAt: decidedAt },
  ];
}

export function StatusTimeline({ registration }: { registration: RegistrationProgress }) {
  const { t } = useTranslation('registration');
  const styles = useStyles();
  const format = useFormatters();
  const milestones = listMilestones(registration);

  return (
    <Card>
      {milestones.map(({ status, state, reachedAt }, index) => {
        const isLast = index === milestones.length - 1;
        return (
          <View key={status} accessible style={styles.milestone}>
            <View style={styles.rail}>
              <Icon {...stateIcons[state]} size={ICON_SIZE} />
              {!isLast && <View style={[styles.line, state === 'done' && styles.doneLine]} />}
            </View>
            <View style={[styles.text, !isLast && styles.spacedText]}>
              <Text variant="bodyStrong" color={state === 'ahead' ? 'textSecondary' : 'text'}>
                {t(`timeline.${status}`)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {reachedAt ? format.dateTime(reachedAt) : t(`timeline.states.${state}`)}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  milestone: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  doneLine: { backgroundColor: colors.accent },
  text: { flex: 1, paddingTop: 2 },
  spacedText: { paddingBottom: spacing.md },
}));
