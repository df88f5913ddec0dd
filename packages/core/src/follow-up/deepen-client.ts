import * as v from 'valibot';
import type { Api, ApiResult } from '../api/client.ts';
import { DeepenReply, Processor, type DeepenRequest, type QuestionReport } from '../api/deepen.ts';

export interface DeepenClient {
  processor(): Promise<ApiResult<Processor>>;
  ask(request: DeepenRequest): Promise<ApiResult<DeepenReply>>;
  report(report: QuestionReport): Promise<ApiResult<unknown>>;
}

export function createDeepenClient(api: Api, authorizedApi: Api): DeepenClient {
  return {
    processor: () => api({ method: 'GET', path: '/processor', reply: Processor }),
    ask: (body) => authorizedApi({ method: 'POST', path: '/deepen', body, reply: DeepenReply }),
    // Without a token, so that a report is tied to nobody.
    report: (body) => api({ method: 'POST', path: '/reports', body, reply: v.unknown() }),
  };
}
