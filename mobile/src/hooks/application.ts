import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { MediaPurpose } from '../api/schema';
import type { ApplicationValues, ProfileValues } from '../forms/providerForm';
import { explainMasking } from '../services/contactMasking';
import { deletePhotoFiles, type PhotoItem, uploadPhoto } from '../services/photos';
import { storeUser } from '../services/session';
import { showToast } from '../services/toasts';
import { clearApplicationDraft } from '../stores/applicationDraft';
import { storeOwnProvider } from './ownProvider';

/** Uploads one photo at a time, which suits a slow link. A photo that has a path is not sent again. */
async function uploadPhotos(photos: PhotoItem[], purpose: MediaPurpose): Promise<string[]> {
  const paths = [];
  for (const photo of photos) paths.push(await uploadPhoto(photo, purpose));
  return paths;
}

export function useSubmitApplication() {
  return useMutation({
    mutationFn: async (values: ApplicationValues) => {
      const [identityPhoto = ''] = await uploadPhotos(values.identityPhoto, 'identity');
      const portfolio = await uploadPhotos(values.portfolio, 'portfolio');
      return callApi((api) => api.PUT('/me/provider', { body: { ...values, identityPhoto, portfolio } }));
    },
    onSuccess: async (provider, values) => {
      await storeOwnProvider(provider);
      clearApplicationDraft();
      void deletePhotoFiles([...values.identityPhoto, ...values.portfolio]);
      showToast('success', t('application.submitted'));
      explainMasking(values.displayName, provider.displayName);
      explainMasking(values.bio, provider.bio);
    },
    meta: { showsOwnError: true },
  });
}

export function useSaveProfile() {
  return useMutation({
    mutationFn: async (values: ProfileValues) => {
      const portfolio = await uploadPhotos(values.portfolio, 'portfolio');
      return callApi((api) => api.PATCH('/me/provider', { body: { ...values, portfolio } }));
    },
    onSuccess: async (provider, values) => {
      await storeOwnProvider(provider);
      void deletePhotoFiles(values.portfolio);
      showToast('success', t('application.profile.saved'));
      explainMasking(values.bio, provider.bio);
    },
  });
}

/** The server deletes the application together with the role. */
export function useSwitchToCustomer() {
  return useMutation({
    mutationFn: () => callApi((api) => api.PATCH('/me', { body: { role: 'customer' } })),
    onSuccess: (user) => {
      storeUser(user);
      clearApplicationDraft();
      queryClient.removeQueries({ queryKey: queryKeys.ownProvider });
    },
  });
}
