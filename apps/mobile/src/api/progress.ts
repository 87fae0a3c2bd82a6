import {
  pullReplySchema,
  pushReplySchema,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '@fudemichi/protocol';
import type { Api } from './client';

/** A page of sessions can be a megabyte, on a train. */
const PAGE_TIMEOUT_MS = 60_000;

export async function pullPage(api: Api, since: string): Promise<PullReply> {
  const { data } = await api.get('/progress', { params: { since }, timeout: PAGE_TIMEOUT_MS });
  return pullReplySchema.parse(data);
}

export async function pushPage(api: Api, page: PushRequest): Promise<PushReply> {
  const { data } = await api.put('/progress', page, { timeout: PAGE_TIMEOUT_MS });
  return pushReplySchema.parse(data);
}
