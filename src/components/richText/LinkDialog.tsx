import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '../form';
import { ConfirmDialog } from '../ui';
import { parseLinkAddress } from '../../utils/links';

interface LinkDialogProps {
  onSubmit: (url: string) => void;
  onClose: () => void;
}

export function LinkDialog({ onSubmit, onClose }: LinkDialogProps) {
  const { t } = useTranslation('content');
  const [address, setAddress] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const url = parseLinkAddress(address);

  const submitLink = () => {
    setHasSubmitted(true);
    if (!url) return;
    onSubmit(url);
    onClose();
  };

  return (
    <ConfirmDialog
      visible
      title={t('richText.linkTitle')}
      confirmLabel={t('richText.linkConfirm')}
      onConfirm={submitLink}
      onCancel={onClose}
    >
      <Input
        label={t('richText.linkAddress')}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={submitLink}
        error={hasSubmitted && !url ? t('richText.linkInvalid') : undefined}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="url"
        maxLength={2000}
      />
    </ConfirmDialog>
  );
}
