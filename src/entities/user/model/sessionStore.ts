import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';
import {ROLES, SUBSCRIPTION_STATES} from '@domain/account';
import {LOCALES} from '@domain/locale';
import {FUEL_TYPES} from '@domain/vehicle';
import type {Schemas} from '@/shared/api/types';
import type {Services} from '@/shared/services/services';
import {deserializeValue, serializeValue, type StoredFormat} from '@/shared/storage/storedFormat';

export type Account = Schemas['Session'];
export type Session = Schemas['NewSession'];

export interface SessionState {
  session: Session | null;
  /** The server has refused the token. It stays true on the sign-in screen, which says why it is shown. */
  isTokenRejected: boolean;
  startSession: (session: Session) => Promise<void>;
  updateAccount: (account: Account) => Promise<void>;
  markTokenRejected: (token: string) => void;
  endSession: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

const TOKEN_KEY = 'sessionToken';
const ACCOUNT_KEY = 'account';

const ACCOUNT_FORMAT: StoredFormat<Account> = {
  schema: z.object({
    user: z.object({
      id: z.string(),
      email: z.string(),
      displayName: z.string(),
      locale: z.enum(LOCALES),
      teamId: z.string().nullable(),
      role: z.enum(ROLES),
      createdAt: z.string(),
    }),
    team: z
      .object({
        id: z.string(),
        name: z.string(),
        trialEndsAt: z.string(),
        subscriptionState: z.enum(SUBSCRIPTION_STATES),
        fuelPrices: z.record(z.enum(FUEL_TYPES), z.number()),
      })
      .nullable(),
  }),
  migrations: [],
};

export async function loadSessionStore({
  storage,
  secureStorage,
}: Pick<Services, 'storage' | 'secureStorage'>): Promise<SessionStore> {
  const storedAccount = deserializeValue(ACCOUNT_FORMAT, await storage.getItem(ACCOUNT_KEY));
  // The iOS Keychain survives an uninstall, so a token without an account is ignored.
  const storedToken = storedAccount && (await secureStorage.getItem(TOKEN_KEY));

  const storeAccount = ({user, team}: Account) =>
    storage.setItem(ACCOUNT_KEY, serializeValue(ACCOUNT_FORMAT, {user, team}));

  return createStore<SessionState>((set, get) => ({
    session: storedToken ? {...storedAccount, token: storedToken} : null,
    isTokenRejected: false,

    async startSession(session) {
      await secureStorage.setItem(TOKEN_KEY, session.token);
      await storeAccount(session);
      set({session, isTokenRejected: false});
    },

    async updateAccount({user, team}) {
      const {session} = get();
      if (session?.user.id !== user.id) return;
      set({session: {...session, user, team}});
      await storeAccount({user, team});
    },

    markTokenRejected(token) {
      if (get().session?.token === token) set({isTokenRejected: true});
    },

    async endSession() {
      await storage.removeItem(ACCOUNT_KEY);
      await secureStorage.removeItem(TOKEN_KEY);
      set({session: null});
    },
  }));
}
