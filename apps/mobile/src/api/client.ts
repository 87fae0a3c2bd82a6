import { errorReplySchema } from '@fudemichi/protocol';
import axios, { type AxiosError, type AxiosInstance } from 'axios';
import type { Services } from '../device/services';

/** Where the secure store keeps the account's token. */
export const TOKEN_KEY = 'account-token';

/** For a request that has nothing to do with the account. */
export const WITHOUT_TOKEN = { headers: { Authorization: false } };

/** A request that carries much sets a longer one. */
const TIMEOUT_MS = 20_000;

const UNREACHABLE = 'Could not reach the server. Check your connection and try again.';
const SERVER_FAULT = 'Something went wrong on the server. Try again later.';

export type Api = AxiosInstance;

/** How every request fails. The message is written for a learner to read. */
export class ApiError extends Error {
  constructor(
    /** The server's own code, or `unreachable` when no reply came. */
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** What to tell the learner, also when a reply could not be read. */
export function reasonFor(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again later.';
}

function asApiError({ response }: AxiosError): ApiError {
  if (!response) return new ApiError('unreachable', UNREACHABLE);
  // A proxy or a hotel's sign-in page answers in words of its own.
  const { data } = errorReplySchema.safeParse(response.data);
  return data ? new ApiError(data.code, data.message) : new ApiError('server_error', SERVER_FAULT);
}

/** The one client that every request goes through. It adds the token and hears its refusal. */
export function createApi(
  { apiUrl, secureStore }: Pick<Services, 'apiUrl' | 'secureStore'>,
  onTokenRefused: () => void,
): Api {
  const api = axios.create({ baseURL: apiUrl ?? undefined, timeout: TIMEOUT_MS });

  async function authorization(): Promise<string | false> {
    const token = await secureStore.get(TOKEN_KEY);
    return token !== null && `Bearer ${token}`;
  }

  api.interceptors.request.use(async request => {
    if (apiUrl === null) throw new Error('This build has no server');
    request.headers.Authorization ??= await authorization();
    return request;
  });

  api.interceptors.response.use(undefined, async (failure: AxiosError) => {
    if (failure.response?.status === 401) {
      // A late refusal of an earlier token says nothing about the present one.
      if (failure.config?.headers.Authorization === (await authorization())) onTokenRefused();
    }
    throw asApiError(failure);
  });

  return api;
}
