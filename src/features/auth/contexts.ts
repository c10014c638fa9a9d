import { createContext } from 'react';
import { useStore } from 'zustand';

import type { User } from '../../api';
import { useRequiredContext } from '../../utils/useRequiredContext';
import type { AuthService } from './authService';
import type { ProfileService } from './profileService';

export interface AccountService extends ProfileService {
  /** Ends the session and erases the user's files from this device. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export const AuthContext = createContext<AuthService | null>(null);
export const AccountContext = createContext<AccountService | null>(null);

export function useAuthService(): AuthService {
  return useRequiredContext(AuthContext);
}

export function useAccountService(): AccountService {
  return useRequiredContext(AccountContext);
}

export function useUser<Value>(selectValue: (user: User) => Value): Value {
  return useStore(useAccountService().store, ({ user }) => selectValue(user));
}
