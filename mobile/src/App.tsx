import * as SplashScreen from 'expo-splash-screen';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { registerAdapters } from './adapters/registry';
import type { Adapters } from './adapters/types';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/system/ErrorBoundary';
import { UpdateGate } from './components/system/UpdateGate';
import { useUserSync } from './hooks/account';
import { useBackgroundServices } from './hooks/useBackgroundServices';
import { useSessionExpiry } from './hooks/useSessionExpiry';
import { RootNavigator } from './navigation/RootNavigator';
import { startApp, type StartupResult } from './services/startup';
import { showToast } from './services/toasts';

void SplashScreen.preventAutoHideAsync();

function AppContent() {
  useUserSync();
  useSessionExpiry();
  useBackgroundServices();
  return <RootNavigator />;
}

export function App({ adapters }: { adapters: Adapters }) {
  const [startup, setStartup] = useState<StartupResult>();

  useEffect(() => {
    registerAdapters(adapters);
    void startApp().then(setStartup);
  }, [adapters]);

  useEffect(() => {
    if (!startup) return;
    SplashScreen.hide();
    if (!startup.isDirectionCorrect) showToast('info', t('common.reopenApp'));
  }, [startup]);

  if (!startup) return null;
  return (
    <AppProviders>
      <ErrorBoundary>
        <UpdateGate>
          <AppContent />
        </UpdateGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
