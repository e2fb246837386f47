import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame } from '../form';
import { useField, type FieldProps } from '../form/useField';
import { SegmentedControl, Text } from '../ui';
import { createStyles, radius, spacing } from '../../theme';
import { convertHtmlToMarkdown } from '../../utils/richText/htmlToMarkdown';
import { convertMarkdownToHtml } from '../../utils/richText/markdownToHtml';

import { MarkdownEditor } from './MarkdownEditor';
import { RichText } from './RichText';

const MODES = ['write', 'preview'] as const;

/** Edits formatted text with buttons and a preview. The form value is an HTML string. */
export function RichTextField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const { value, setValue, markTouched, frameProps } = useField(props);
  const { label } = props;
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');
  const html: string = value;
  // The typed text is kept beside its HTML, because converting back would drop trailing spaces.
  const [lastEdit, setLastEdit] = useState<{ markdown: string; html: string }>();
  const markdown = lastEdit?.html === html ? lastEdit.markdown : convertHtmlToMarkdown(html);

  const changeText = (text: string) => {
    const changedHtml = convertMarkdownToHtml(text);
    setLastEdit({ markdown: text, html: changedHtml });
    setValue(changedHtml);
  };

  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`richText.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <View style={[styles.frame, frameProps.error !== undefined && styles.invalidFrame]}>
        {mode === 'write' ? (
          <MarkdownEditor
            label={label}
            text={markdown}
            onChangeText={changeText}
            onBlur={markTouched}
          />
        ) : (
          <View style={styles.preview}>
            {html ? (
              <RichText html={html} />
            ) : (
              <Text color="textSecondary">{t('richText.emptyPreview')}</Text>
            )}
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  invalidFrame: { borderColor: colors.error },
  preview: { minHeight: 285, padding: spacing.lg },
}));
