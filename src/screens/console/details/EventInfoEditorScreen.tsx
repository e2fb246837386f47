import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useUpdateEventMutation, type EventRead } from '../../../api/generated/endpoints';
import { FileField } from '../../../components/media/FileField';
import { RichTextField } from '../../../components/richText/RichTextField';
import type { RootScreenProps } from '../../../navigation/types';
import { EditorLoader } from '../editing/EditorLoader';
import { EditorScreen } from '../editing/EditorScreen';
import { useEditor } from '../editing/useEditor';
import { useConsoleEvent } from '../useConsoleEvent';

const schema = z
  .object({
    infoHtml: z.string(),
    rulebook: z.object({ id: z.string(), name: z.string() }).nullable(),
  })
  .transform(({ infoHtml, rulebook }) => ({ infoHtml, rulebookMediaId: rulebook?.id ?? null }));

export function EventInfoEditorScreen({ route }: RootScreenProps<'EventInfoEditor'>) {
  const { t } = useTranslation('console');
  const query = useConsoleEvent(route.params.eventId);
  return (
    <EditorLoader title={t('info.title')} query={query}>
      {(event) => <EventInfoForm event={event} />}
    </EditorLoader>
  );
}

function EventInfoForm({ event }: { event: EventRead }) {
  const { t } = useTranslation('console');
  const [updateEvent] = useUpdateEventMutation();
  const [isUploading, setIsUploading] = useState(false);
  const { id: eventId, version, infoHtml, rulebookMediaId } = event;
  const { editor, control } = useEditor({
    schema,
    savedValues: {
      infoHtml,
      rulebook: rulebookMediaId ? { id: rulebookMediaId, name: t('info.savedRulebook') } : null,
    },
    version,
    save: (values) => updateEvent({ eventId, eventUpdate: { ...values, version } }).unwrap(),
  });

  return (
    <EditorScreen
      editor={editor}
      title={t('info.title')}
      subtitle={event.name}
      isUploading={isUploading}
    >
      <FileField
        control={control}
        name="rulebook"
        label={t('fields.rulebook')}
        onUploadingChange={setIsUploading}
      />
      <RichTextField
        control={control}
        name="infoHtml"
        label={t('fields.infoHtml')}
        hint={t('info.textHint')}
      />
    </EditorScreen>
  );
}
