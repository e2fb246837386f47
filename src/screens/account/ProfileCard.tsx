import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Card, IconButton, Text } from '../../components/ui';
import type { User } from '../../services/session/credentials';
import { spacing } from '../../theme';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const [isEditing, setIsEditing] = useState(false);
  const hasPressBadge = user.pressApproved && user.role !== 'press';

  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName || user.email} size={56} />
      <View style={styles.details}>
        <View style={styles.nameRow}>
          <Text variant="heading" numberOfLines={3} style={styles.details}>
            {user.displayName || t('displayName.missing')}
          </Text>
          <IconButton
            icon="create-outline"
            color="textSecondary"
            label={t('displayName.edit')}
            onPress={() => setIsEditing(true)}
            style={styles.edit}
          />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <View style={styles.badges}>
          <Badge label={t(`roles.${user.role}`)} tone="accent" />
          {hasPressBadge && <Badge label={t('roles.press')} tone="info" />}
        </View>
      </View>
      {isEditing && (
        <DisplayNameSheet displayName={user.displayName} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, minWidth: 0 },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start' },
  // Overhangs the row, which leaves the address below the full width.
  edit: { marginVertical: -10, marginRight: -10 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
