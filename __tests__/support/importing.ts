import { setTimeout } from 'node:timers/promises';
import type { Collector } from './collectors';

export function upload(url: string, { token }: { token: string }, body: string | Buffer) {
  return fetch(`${url}/imports`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'text/csv' },
    body,
  });
}

export async function whenMatched(collector: Pick<Collector, 'get'>, id: string) {
  while ((await collector.get(`/imports/${id}?limit=0`)).status === 'matching')
    await setTimeout(25);
  return collector.get(`/imports/${id}`);
}

export async function previewOf(url: string, collector: Collector, file: string | Buffer) {
  return whenMatched(collector, (await (await upload(url, collector, file)).json()).id);
}
