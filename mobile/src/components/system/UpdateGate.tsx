import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { callApi } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import { isOlderVersion } from '../../format/version';
import { openUrl } from '../../services/links';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

const HEALTH_STALE_TIME_MS = 60 * 60 * 1000;

/** Replaces the app with an update screen when the server no longer supports this version. */
export function UpdateGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { data: health } = useQuery({
    queryKey: queryKeys.health,
    queryFn: () => callApi((api) => api.GET('/health')),
    staleTime: HEALTH_STALE_TIME_MS,
  });
  const { version, ios, android } = Constants.expoConfig ?? {};
  if (!health || !version || !isOlderVersion(version, health.minimumAppVersion)) return children;

  const storeUrl = Platform.OS === 'ios' ? ios?.appStoreUrl : android?.playStoreUrl;
  return (
    <Screen header={null}>
      <EmptyState icon={Download} title={t('common.update.title')} message={t('common.update.message')}>
        {storeUrl && <Button label={t('common.update.action')} onPress={() => openUrl(storeUrl)} />}
      </EmptyState>
    </Screen>
  );
}
