import { FIRST_CURSOR } from '@fudemichi/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { AppState } from '../store';

const ownerSchema = z.object({ id: z.string(), email: z.string() });

export const accountSchema = z.object({
  /**
   * `refused`: the server ended the sign-in, and the learner has yet to be told.
   * `deleting`: the device is empty, and the server has yet to delete the account.
   */
  standing: z.enum(['signedOut', 'signedIn', 'refused', 'deleting']),
  /** The account that this device's rows belong to. It is remembered after signing out. */
  owner: ownerSchema.nullable(),
  /** How far this device has pulled the owner's changes. */
  cursor: z.string(),
  /** The unsent rows grew apart from the account's, so more answers win over a later time. */
  grewApart: z.boolean(),
  lastSync: z.string().nullable(),
});

export type Account = z.infer<typeof ownerSchema>;
type AccountState = z.infer<typeof accountSchema>;

const NO_ACCOUNT: AccountState = {
  standing: 'signedOut',
  owner: null,
  cursor: FIRST_CURSOR,
  grewApart: true,
  lastSync: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState: NO_ACCOUNT,
  reducers: {
    signedIn: (account, { payload: owner }: PayloadAction<Account>): AccountState => ({
      ...(account.owner?.id === owner.id ? account : NO_ACCOUNT),
      standing: 'signedIn',
      owner,
    }),
    signedOut(account) {
      account.standing = 'signedOut';
    },
    tokenRefused(account) {
      if (account.standing === 'signedIn') account.standing = 'refused';
    },
    ownerForgotten: ({ standing }): AccountState => ({ ...NO_ACCOUNT, standing }),
    deletionAsked: (): AccountState => ({ ...NO_ACCOUNT, standing: 'deleting' }),
    backupImported(account) {
      account.grewApart = true;
    },
    cursorMoved(account, { payload: cursor }: PayloadAction<string>) {
      account.cursor = cursor;
    },
    caughtUp(account, { payload: moment }: PayloadAction<string>) {
      account.grewApart = false;
      account.lastSync = moment;
    },
  },
});

export const {
  signedIn,
  signedOut,
  tokenRefused,
  ownerForgotten,
  deletionAsked,
  backupImported,
  cursorMoved,
  caughtUp,
} = accountSlice.actions;

/** The account that is signed in. Each sign-in gives a new object. */
export function selectAccount({ account }: AppState): Account | null {
  return account.standing === 'signedIn' ? account.owner : null;
}
