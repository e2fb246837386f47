import {
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui';

// A save handler leaves before the form re-renders as clean, so this cannot be React state.
const savedRouteKeys = new Set<string>();

/** Returns a function that leaves the screen, by default backwards, without the question. */
export function useLeaveAfterSave(): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const route = useRoute();
  return (navigate = navigation.goBack) => {
    savedRouteKeys.add(route.key);
    navigate();
    savedRouteKeys.delete(route.key);
  };
}

/** Asks before the back button, a swipe or a navigation action discards the user's input. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (savedRouteKeys.has(route.key)) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      visible
      isDestructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
