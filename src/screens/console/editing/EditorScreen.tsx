import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormScreen, Header } from '../../../components/layout';
import { Button, ConfirmDialog, Notice } from '../../../components/ui';
import type { Editor } from './useEditor';

interface EditorScreenProps {
  editor: Editor;
  title: string;
  subtitle?: string;
  saveLabel?: string;
  /** Saving waits for the upload, whose file would otherwise be left out. */
  isUploading?: boolean;
  children: ReactNode;
}

export function EditorScreen({
  editor,
  title,
  subtitle,
  saveLabel,
  isUploading,
  children,
}: EditorScreenProps) {
  const { t } = useTranslation(['console', 'common']);
  const [isConfirmingOverwrite, setIsConfirmingOverwrite] = useState(false);
  const hasConflict = editor.conflictingNames.length > 0;
  const fields = editor.conflictingNames
    .map((name) => t(`fields.${name}`, { defaultValue: name }))
    .join(', ');

  function overwriteRemoteValues() {
    setIsConfirmingOverwrite(false);
    void editor.submit();
  }

  return (
    <FormScreen
      header={<Header title={title} subtitle={subtitle} leading="close" />}
      offlineMessage={t('common:offline.bannerInEditor')}
      hasUnsavedChanges={editor.hasUnsavedChanges}
      footer={
        <Button
          label={saveLabel ?? t('save')}
          isLoading={editor.isSaving}
          disabled={isUploading}
          onPress={hasConflict ? () => setIsConfirmingOverwrite(true) : editor.submit}
          style={styles.save}
        />
      }
    >
      {hasConflict && (
        <Notice
          title={t('conflict.title')}
          message={t('conflict.message', { fields })}
          action={{ label: t('conflict.useTheirs'), onPress: editor.acceptRemoteValues }}
        />
      )}
      {children}
      <ConfirmDialog
        visible={isConfirmingOverwrite}
        title={t('conflict.overwriteTitle')}
        message={t('conflict.message', { fields })}
        confirmLabel={t('conflict.saveMine')}
        cancelLabel={t('conflict.keepEditing')}
        onConfirm={overwriteRemoteValues}
        onCancel={() => setIsConfirmingOverwrite(false)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
