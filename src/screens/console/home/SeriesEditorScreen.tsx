import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  useCreateSeriesMutation,
  useDeleteSeriesMutation,
  useListSeriesQuery,
  useUpdateSeriesMutation,
  type SeriesRead,
} from '../../../api/generated/endpoints';
import { MAX_NAME_LENGTH } from '../../../api/limits';
import { TextField } from '../../../components/form';
import type { RootScreenProps } from '../../../navigation/types';
import { DeleteButton } from '../editing/DeleteButton';
import { EditorLoader } from '../editing/EditorLoader';
import { EditorScreen } from '../editing/EditorScreen';
import { requiredText } from '../editing/rules';
import { selectItem } from '../editing/selectItem';
import { useEditor } from '../editing/useEditor';

const schema = z.object({ name: requiredText });

export function SeriesEditorScreen({ route }: RootScreenProps<'SeriesEditor'>) {
  const { t } = useTranslation('console');
  const seriesId = route.params?.seriesId;
  const query = selectItem(useListSeriesQuery(), seriesId);
  const title = t(seriesId ? 'series.edit' : 'series.add');
  return (
    <EditorLoader title={title} query={query}>
      {({ item }) => <SeriesForm title={title} series={item} />}
    </EditorLoader>
  );
}

function SeriesForm({ title, series }: { title: string; series?: SeriesRead }) {
  const { t } = useTranslation('console');
  const [createSeries] = useCreateSeriesMutation();
  const [updateSeries] = useUpdateSeriesMutation();
  const [deleteSeries] = useDeleteSeriesMutation();
  const version = series?.version;
  const { editor, control } = useEditor({
    schema,
    savedValues: { name: series?.name ?? '' },
    version,
    save: (values, newId) =>
      series
        ? updateSeries({ seriesId: series.id, seriesUpdate: { ...values, version } }).unwrap()
        : createSeries({ seriesCreate: { ...values, id: newId } }).unwrap(),
  });

  return (
    <EditorScreen editor={editor} title={title}>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        hint={t('series.hint')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      {series && (
        <DeleteButton
          kind="series"
          name={series.name}
          onDelete={() => deleteSeries({ seriesId: series.id, version }).unwrap()}
        />
      )}
    </EditorScreen>
  );
}
