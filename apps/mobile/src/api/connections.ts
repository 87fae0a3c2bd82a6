import {
  connectionReplySchema,
  connectionsReplySchema,
  MAX_UPLOAD_BYTES,
  UPLOAD_TOO_LARGE,
  type Connection,
  type DisconnectQuery,
} from '@fudemichi/protocol';
import { HOUR_MS, type Tool } from '@fudemichi/study';
import type { AxiosResponse } from 'axios';
import type { PickedFile } from '../device/services';
import { ApiError, type Api } from './client';

/** The server itself waits up to 20 seconds for the tool's word on the token. */
const TOKEN_TIMEOUT_MS = 30_000;
/** A collection with its media can be a gigabyte. */
const UPLOAD_TIMEOUT_MS = HOUR_MS;

function connectionIn({ data }: AxiosResponse): Connection {
  return connectionReplySchema.parse(data).connection;
}

export async function fetchConnections(api: Api, signal?: AbortSignal): Promise<Connection[]> {
  const { data } = await api.get('/connections', { signal });
  return connectionsReplySchema.parse(data).connections;
}

export function sendToken(api: Api, tool: Tool, token: string): Promise<Connection> {
  return api
    .post(`/connections/${tool}`, { token }, { timeout: TOKEN_TIMEOUT_MS })
    .then(connectionIn);
}

export async function sendFile(
  api: Api,
  tool: Tool,
  file: PickedFile,
  onShareSent: (share: number) => void,
): Promise<Connection> {
  if ((file.size ?? 0) > MAX_UPLOAD_BYTES) throw new ApiError('too_large', UPLOAD_TOO_LARGE);
  const form = new FormData();
  file.appendTo(form, 'file');
  const reply = await api.postForm(`/connections/${tool}`, form, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onShareSent(progress),
  });
  return connectionIn(reply);
}

/** The server decides whether the tool's quota allows a sync yet. */
export function askForSync(api: Api, tool: Tool): Promise<Connection> {
  return api.post(`/connections/${tool}/sync`, {}).then(connectionIn);
}

/** One tool's refusal does not keep the others from being asked. */
export async function askEachForSync(api: Api): Promise<void> {
  const connections = await fetchConnections(api);
  const withToken = connections.filter(
    ({ via, needs_reconnect }) => via === 'token' && !needs_reconnect,
  );
  await Promise.allSettled(withToken.map(({ tool }) => askForSync(api, tool)));
}

export function disconnect(api: Api, tool: Tool, params: DisconnectQuery): Promise<Connection> {
  return api.delete(`/connections/${tool}`, { params }).then(connectionIn);
}
