import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimingSheet } from '../../api/generated/endpoints';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Banner, Button, Card, NumberPlate, Sheet, Stat, Text } from '../../components/ui';
import { useIsDisconnected } from '../../hooks/useIsDisconnected';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useAppDispatch } from '../../store/hooks';
import { timeDiscarded, timeQueued, type OutboxEntry } from '../../store/timeOutboxSlice';
import { spacing } from '../../theme';
import { useTimeText } from './useTimeText';
import { useTimingRows } from './useTimingRows';

// With signal an entry is sent within this time, and the banner would only shake the screen.
const WAITING_BANNER_DELAY_MS = 1_000;

interface OutboxStatusProps {
  sheet: TimingSheet;
  /** For a screen without room for a second banner, which has switched off its own. */
  isOfflineShown?: boolean;
}

/** Says how many entries are unsent, and lets the official decide on the refused ones. */
export function OutboxStatus({ sheet, isOfflineShown = false }: OutboxStatusProps) {
  const { t } = useTranslation('timing');
  const { waitingCount: count, refusedEntries } = useTimingRows(sheet);
  const isDisconnected = useIsDisconnected();
  return (
    <>
      {isOfflineShown && isDisconnected ? (
        <OfflineBanner message={count > 0 ? t('outbox.waiting', { count }) : t('outbox.offline')} />
      ) : (
        count > 0 && <WaitingBanner count={count} />
      )}
      {refusedEntries.length > 0 && <RefusedEntries sheet={sheet} entries={refusedEntries} />}
    </>
  );
}

function WaitingBanner({ count }: { count: number }) {
  const { t } = useTranslation('timing');
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), WAITING_BANNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <Banner tone="info" icon="cloud-upload-outline" message={t('outbox.waiting', { count })} />
  );
}

function RefusedEntries({ sheet, entries }: { sheet: TimingSheet; entries: OutboxEntry[] }) {
  const { t } = useTranslation('timing');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        tone="danger"
        message={t('outbox.refused', { count: entries.length })}
        action={{ label: t('outbox.review'), onPress: () => setIsOpen(true) }}
      />
      <Sheet visible={isOpen} title={t('outbox.title')} onClose={() => setIsOpen(false)}>
        {entries.map((entry) => (
          <RefusedEntryCard key={entry.id} sheet={sheet} entry={entry} />
        ))}
      </Sheet>
    </>
  );
}

function RefusedEntryCard({ sheet, entry }: { sheet: TimingSheet; entry: OutboxEntry }) {
  const { t } = useTranslation('timing');
  const dispatch = useAppDispatch();
  const getTimeText = useTimeText();
  const saved = sheet.rows.find(({ competitorId }) => competitorId === entry.competitorId);
  const isConflict = entry.errorCode === 'version_conflict';
  // Only a conflict shows the other value, so only it may adopt that value's version.
  const version = isConflict && saved ? saved.version : entry.version;

  return (
    <Card style={styles.card}>
      {saved && (
        <View style={styles.row}>
          <NumberPlate raceNumber={saved.raceNumber} color={saved.colour} />
          <Text variant="subheading" style={styles.fill}>
            {saved.name}
          </Text>
        </View>
      )}
      <Text color="textSecondary">
        {isConflict ? t('outbox.conflict') : getErrorMessage({ data: { code: entry.errorCode } })}
      </Text>
      <View style={styles.row}>
        {isConflict && saved && (
          <Stat label={saved.authorName ?? t('outbox.theirs')} value={getTimeText(saved)} />
        )}
        <Stat label={t('outbox.mine')} value={getTimeText(entry)} />
      </View>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t(isConflict ? 'outbox.keepTheirs' : 'outbox.discard')}
          onPress={() => dispatch(timeDiscarded(entry.id))}
          style={styles.fill}
        />
        <Button
          label={t(isConflict ? 'outbox.useMine' : 'outbox.resend')}
          onPress={() => dispatch(timeQueued({ ...entry, version }))}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
