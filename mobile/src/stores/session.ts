import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { UserResponse } from '../api/schema';
import { buildPersistOptions } from './persistence';

interface SessionState {
  /** Stored by the token storage adapter, never in AsyncStorage. */
  token: string | null;
  user: UserResponse | null;
  /** True from a 401 until the user leaves Sign-in, also across a restart. */
  isExpired: boolean;
}

const userIdentitySchema = z.object({ id: z.string(), isOnboarded: z.boolean() });
const storedSessionSchema = z.object({
  user: z.custom<UserResponse>((value) => userIdentitySchema.safeParse(value).success).nullable(),
  isExpired: z.boolean().default(false),
});

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({ token: null, user: null, isExpired: false }),
    buildPersistOptions('session', storedSessionSchema),
  ),
);

/** Ignores a late 401 for the token of an earlier session. */
export function expireToken(rejectedToken: string): void {
  if (useSessionStore.getState().token !== rejectedToken) return;
  useSessionStore.setState({ token: null, user: null, isExpired: true });
}

export function getSignedInUserId(): string {
  const { user } = useSessionStore.getState();
  if (!user) throw new Error('getSignedInUserId was called without a signed-in user');
  return user.id;
}

export function dismissExpiry(): void {
  useSessionStore.setState({ isExpired: false });
}

/** A reviewer needs no phone or area. Anyone else can only browse until onboarding is complete. */
export function getActiveUser(user: UserResponse | null): UserResponse | null {
  return user && (user.isOnboarded || user.role === 'reviewer') ? user : null;
}

/** The signed-in, onboarded user, or null for a guest. */
export function useCurrentUser(): UserResponse | null {
  return useSessionStore((state) => getActiveUser(state.user));
}
