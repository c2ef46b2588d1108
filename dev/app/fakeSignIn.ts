import type { SignInAdapter } from '@mizan/mobile/src/adapters/types';
import { create } from 'zustand';

interface AccountPickerState {
  /** Set while the picker is open. Pass null to close it without a choice. */
  selectSubject: ((subject: string | null) => void) | null;
}

export const useAccountPickerStore = create<AccountPickerState>(() => ({ selectSubject: null }));

export const fakeSignIn: SignInAdapter = {
  async requestIdToken() {
    const subject = await new Promise<string | null>((resolve) =>
      useAccountPickerStore.setState({ selectSubject: resolve }),
    );
    useAccountPickerStore.setState({ selectSubject: null });
    return subject && `dev:${subject}`;
  },
  signOut: async () => undefined,
};
