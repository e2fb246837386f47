import { useTranslation } from 'react-i18next';

import { useLocationExplanation } from '../../components/location/useLocationExplanation';
import { Button, EmptyState, Sheet } from '../../components/ui';
import type { LocationProblem } from '../../services/location/locationProblems';

interface PermissionSheetProps {
  problem: LocationProblem;
  /** Called after the system's prompt, or in place of it when the user declines the background. */
  onContinue: () => void;
  onClose: () => void;
}

export function PermissionSheet({ problem, onContinue, onClose }: PermissionSheetProps) {
  const { t } = useTranslation('race');
  const { action, ...explanation } = useLocationExplanation()(problem);
  const isOptional = problem === 'backgroundRequestable';

  return (
    <Sheet
      visible
      title={t('sharing.setUpTitle')}
      onClose={onClose}
      footer={
        <>
          <Button label={action.label} onPress={() => action.onPress().then(onContinue)} />
          <Button
            label={isOptional ? t('sharing.foregroundOnly') : t('sharing.notNow')}
            variant="secondary"
            onPress={isOptional ? onContinue : onClose}
          />
        </>
      }
    >
      <EmptyState {...explanation} />
    </Sheet>
  );
}
