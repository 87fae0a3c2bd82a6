import { signInReplySchema, type SignInReply, type SignInRequest } from '@fudemichi/protocol';
import { ApiError, WITHOUT_TOKEN, type Api } from './client';

export async function mailCode(api: Api, email: string): Promise<void> {
  await api.post('/auth/request', { email }, WITHOUT_TOKEN);
}

export async function verifyCode(api: Api, request: SignInRequest): Promise<SignInReply> {
  const { data } = await api.post('/auth/verify', request, WITHOUT_TOKEN);
  return signInReplySchema.parse(data);
}

/** Never rejects. Offline, the server keeps the hash of a token that no device holds any more. */
export async function revokeToken(api: Api, token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  await api.post('/auth/sign-out', {}, { headers }).catch(() => {});
}

export async function deleteAccount(api: Api): Promise<void> {
  try {
    // Only the server's own 204 counts. A hotel's sign-in page answers everything with a 200.
    await api.delete('/me', { validateStatus: status => status === 204 });
  } catch (error) {
    // A token ends with its account, so an earlier try or another device has deleted it.
    const isGone = error instanceof ApiError && error.code === 'signed_out';
    if (!isGone) throw error;
  }
}
