import { reloadAppAsync } from 'expo';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { discardQueryCache } from '../../services/queryPersistence';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Cached data can be the cause of the error, and would then repeat it at every start. */
async function restartApp(): Promise<void> {
  await discardQueryCache();
  await reloadAppAsync('Recovering from a render error');
}

function RecoveryScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <EmptyState
        icon={TriangleAlert}
        tone="neutral"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.restart')} onPress={() => void restartApp()} />
      </EmptyState>
    </Screen>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? <RecoveryScreen /> : this.props.children;
  }
}
