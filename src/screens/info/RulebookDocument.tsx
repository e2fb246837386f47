import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBottomInset } from '../../components/layout';
import { ErrorState, ProgressBar, Skeleton, Text } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { useOpenLink } from '../../hooks/useOpenLink';
import { openRulebook, removeRulebook, type Rulebook } from '../../services/rulebooks';
import { createStyles, radius, spacing } from '../../theme';

type DocumentState =
  | { status: 'downloading'; progress: number }
  | { status: 'ready'; uri: string }
  | { status: 'downloadFailed' | 'unreadable' };

export function RulebookDocument({ onRetry, ...rulebook }: Rulebook & { onRetry: () => void }) {
  const { eventId, mediaId, url } = rulebook;
  const { t } = useTranslation('content');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { files, PdfView } = useAdapters();
  const openLink = useOpenLink();
  const [state, setState] = useState<DocumentState>({ status: 'downloading', progress: 0 });
  const [page, setPage] = useState<{ pageNumber: number; pageCount: number }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = (nextState: DocumentState) => {
      if (!signal.aborted) setState(nextState);
    };
    const onProgress = (progress: number) => updateState({ status: 'downloading', progress });
    openRulebook(files, { eventId, mediaId, url }, { signal, onProgress }).then(
      (uri) => updateState({ status: 'ready', uri }),
      () => updateState({ status: 'downloadFailed' }),
    );
    return () => controller.abort();
  }, [files, eventId, mediaId, url]);

  // Without the saved copy, Retry downloads the file again.
  const discardDocument = () =>
    removeRulebook(files, rulebook).finally(() => setState({ status: 'unreadable' }));

  if (state.status === 'downloading') return <RulebookSkeleton progress={state.progress} />;
  if (state.status !== 'ready') {
    return (
      <ErrorState
        title={t('rulebook.failed')}
        message={t(`rulebook.reasons.${state.status}`)}
        onRetry={onRetry}
      />
    );
  }
  return (
    <View style={styles.document}>
      <PdfView
        uri={state.uri}
        onPageChange={(pageNumber, pageCount) => setPage({ pageNumber, pageCount })}
        onLinkPress={openLink}
        onError={discardDocument}
      />
      {page && (
        <View style={[styles.pageLabel, { bottom: bottomInset + spacing.lg }]}>
          <Text variant="captionStrong" color="textInverse">
            {t('rulebook.page', page)}
          </Text>
        </View>
      )}
    </View>
  );
}

export function RulebookSkeleton({ progress }: { progress: number }) {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const label = t('files.downloading', { percent: Math.round(progress * 100) });
  return (
    <View style={styles.skeleton}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <ProgressBar progress={progress} label={label} />
      <Skeleton height="75%" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  document: { flex: 1, backgroundColor: colors.surface },
  skeleton: { flex: 1, gap: spacing.md, padding: spacing.lg },
  pageLabel: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
