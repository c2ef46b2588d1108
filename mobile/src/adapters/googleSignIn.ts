import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';

import type { SignInAdapter } from './types';

interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

export function createGoogleSignIn(clientIds: GoogleClientIds): SignInAdapter {
  GoogleSignin.configure(clientIds);
  return {
    async requestIdToken() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Android otherwise reuses the previous account without showing the picker.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (!isSuccessResponse(response)) return null;
      if (!response.data.idToken)
        throw new Error('Google returned no idToken; check EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
      return response.data.idToken;
    },
    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}
