import { unwrap } from '../../src/services/api/client';
import type { Rally } from './rally';

export async function requestRelease(rally: Rally, note?: string, stage = rally.stage) {
  const { api } = await rally.getMember('RACB');
  return unwrap(api.POST('/clearance', { body: { stageId: stage.id, note } }));
}

export function decideRelease(rally: Rally, requestId: string, approved: boolean, note?: string) {
  const request = { params: { path: { requestId } }, body: { approved, note } };
  return unwrap(rally.hq.api.POST('/clearance/{requestId}/decide', request));
}

export async function approveNewRequest(rally: Rally, stage = rally.stage) {
  return decideRelease(rally, (await requestRelease(rally, undefined, stage)).id, true);
}

export async function clearStage(rally: Rally) {
  const { id: requestId } = await approveNewRequest(rally);
  const { api } = await rally.getMember('0');
  await api.POST('/clearance/{requestId}/ack', { params: { path: { requestId } } });
}
