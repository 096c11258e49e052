import { createContext } from 'react';

import type { AppServices } from '@/lib/platform/appServices';
import type { AppRuntime } from '@/lib/services/AppRuntime';
import type { SessionServices } from '@/lib/services/sessionServices';
import type { UserSession } from '@/lib/services/UserSession';

import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<AppRuntime | null>(null);

/** Null while signed out. */
export const UserSessionContext = createContext<UserSession | null>(null);

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, 'App');
}

export function useAppServices(): AppServices {
  return useRuntime().services;
}

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, 'SignedInNavigator');
}

export function useSessionServices(): SessionServices {
  return useUserSession().services;
}

export function useUserId(): string {
  return useUserSession().context.userId;
}
