import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '../components/feedback/ErrorBoundary';
import { type Access, RequireAccess } from '../components/feedback/RequireAccess';
import { Header, Screen } from '../components/layout';
import { ErrorState } from '../components/ui';

function FallbackScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const leading = useNavigation().canGoBack() ? 'back' : 'none';

  return <Screen header={<Header title={t('appName')} leading={leading} />}>{children}</Screen>;
}

/** Checks `access` to a screen and contains its render errors, so the rest of the app goes on. */
export function ScreenGuard({ access, children }: { access?: Access; children: ReactNode }) {
  const { t } = useTranslation();

  return (
    <ErrorBoundary
      renderFallback={(retry) => (
        <FallbackScreen>
          <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={retry} />
        </FallbackScreen>
      )}
    >
      {access ? (
        <RequireAccess
          access={access}
          renderFallback={(explanation) => <FallbackScreen>{explanation}</FallbackScreen>}
        >
          {children}
        </RequireAccess>
      ) : (
        children
      )}
    </ErrorBoundary>
  );
}
