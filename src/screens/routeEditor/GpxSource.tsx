import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/form';
import { PickerTarget } from '../../components/media/PickerTarget';
import { UploadProgress } from '../../components/media/UploadProgress';
import { Card, ListGroup, ListRow, Notice, ProgressBar, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import type { GpxDraft, GpxImport } from './useGpxImport';

function TrackPicker({
  draft,
  onSelect,
}: {
  draft: GpxDraft;
  onSelect: (trackIndex: number) => void;
}) {
  const { t } = useTranslation('guidance');
  const format = useFormatters();
  const [isOpen, setIsOpen] = useState(!draft.route);
  const options = draft.tracks.map(({ index, name, lengthKm }) => ({
    value: index,
    label: name || t('editor.track.unnamed', { number: index + 1 }),
    description: format.distance(lengthKm),
  }));
  const selected = options.find((option) => option.value === draft.source.trackIndex);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="git-branch-outline"
          tone={selected ? 'accent' : 'warning'}
          title={selected?.label ?? t('editor.track.choose')}
          subtitle={t('editor.track.count', { count: options.length })}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <OptionSheet
        visible={isOpen}
        title={t('editor.track.title')}
        options={options}
        value={selected?.value}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The file and the track that the route comes from. */
export function GpxSource({ gpxImport, hasRoute }: { gpxImport: GpxImport; hasRoute: boolean }) {
  const { t } = useTranslation('guidance');
  const { draft, refusal } = gpxImport;

  if (gpxImport.isUploading) {
    return (
      <Card>
        <UploadProgress progress={gpxImport.progress} onCancel={gpxImport.cancelUpload} />
      </Card>
    );
  }
  if (gpxImport.isReading) {
    return (
      <Card style={{ gap: spacing.sm }}>
        <Text variant="captionStrong" color="textSecondary">
          {t('editor.reading')}
        </Text>
        <ProgressBar progress={1} label={t('editor.reading')} />
      </Card>
    );
  }
  return (
    <>
      <PickerTarget
        icon={draft ? 'document-text-outline' : 'cloud-upload-outline'}
        title={draft?.fileName ?? t(hasRoute ? 'editor.replaceFile' : 'editor.chooseFile')}
        description={t(draft ? 'editor.unsavedFile' : 'editor.fileFormats')}
        onPress={() => void gpxImport.pickFile()}
      />
      {refusal && (
        <Notice tone="danger" title={t('editor.refused', refusal)} message={refusal.message} />
      )}
      {draft && draft.tracks.length > 1 && (
        <TrackPicker draft={draft} onSelect={gpxImport.selectTrack} />
      )}
    </>
  );
}
