import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { type ApiResult, request } from './request';
import { readToken } from './token';

/** For a whole archive. The server allows a request as long. */
export const TRANSFER_MS = 3_600_000;

export const bearer = async (): Promise<Record<string, string>> => ({
  Authorization: `Bearer ${await readToken()}`,
});

/** A request as the signed-in user. Never throws. */
export const authorized = <T>(config: AxiosRequestConfig, answer: z.ZodType<T>): Promise<ApiResult<T>> =>
  bearer().then(
    (headers) => request({ ...config, headers: { ...headers, ...(config.headers as object) } }, answer),
    () => ({ kind: 'unreachable' }),
  );
