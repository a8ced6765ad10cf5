import { errorSchema } from '@stargazing/core/schemas';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { SERVER_ADDRESS } from '@config/serverAddress';
import { useSession } from '@store/session';
import { noteServerContact } from './connectivity';
import { RequestError, unreachableError } from './requestError';
import { endSession } from './account/session';

const TIMEOUT_MS = 8000;

export const http = axios.create({
  baseURL: SERVER_ADDRESS,
  timeout: TIMEOUT_MS,
  validateStatus: null,
});

function refusalIn(response: AxiosResponse): RequestError {
  const body = errorSchema.safeParse(response.data);
  // Any other body comes from a proxy or a Wi-Fi login page, not from our server.
  return body.success ? new RequestError(response.status, body.data) : unreachableError();
}

const refusalListeners = new Map<string, () => unknown>();

/** Some refusals show that what the device holds is out of date, whichever request met them. */
export const onRefusal = (code: string, catchUp: () => unknown): void =>
  void refusalListeners.set(code, catchUp);

async function exchange(config: AxiosRequestConfig, token: string | null): Promise<AxiosResponse> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const response = await http.request({ ...config, headers }).catch(error => {
    if (axios.isCancel(error)) {
      throw error;
    }
    return null;
  });
  noteServerContact(response !== null);
  if (!response) {
    throw unreachableError();
  }
  return response;
}

/** Posts for a session that is no longer the device's own, and so cannot end that one. */
export async function postAs(token: string, url: string): Promise<void> {
  const response = await exchange({ method: 'POST', url, data: {} }, token);
  if (response.status >= 300) {
    throw refusalIn(response);
  }
}

async function send(config: AxiosRequestConfig): Promise<AxiosResponse> {
  const { token } = useSession.getState();
  const response = await exchange(config, token);
  // A late reply must not reach whoever is signed in by now.
  if (token !== useSession.getState().token) {
    throw new RequestError(401, { code: 'session_changed', message: 'Sign in and try again.' });
  }
  if (response.status < 300) {
    return response;
  }
  const refusal = refusalIn(response);
  if (token && refusal.status === 401) {
    void endSession(useSession.getState().mayBeDeleted ? 'deleted' : 'expired');
  }
  refusalListeners.get(refusal.code)?.();
  throw refusal;
}

async function read<Reply>(config: AxiosRequestConfig, schema?: z.ZodType<Reply>): Promise<Reply> {
  const { status, data } = await send(config);
  const reply = schema?.safeParse(data);
  if (reply?.success === false) {
    throw new RequestError(status, {
      code: 'unreadable_reply',
      message: "The server's reply could not be read. Try again, or update the app.",
    });
  }
  return reply?.data as Reply;
}

const write =
  (method: string) =>
  <Reply = void>(url: string, data: object = {}, schema?: z.ZodType<Reply>) =>
    read({ method, url, data }, schema);

/** Each call gives the reply as its schema reads it, or throws a `RequestError`. */
export const api = {
  get: <Reply>(
    url: string,
    schema: z.ZodType<Reply>,
    options?: Pick<AxiosRequestConfig, 'params' | 'signal'>
  ) => read({ ...options, method: 'GET', url }, schema),
  post: write('POST'),
  put: write('PUT'),
  patch: write('PATCH'),
  delete: <Reply = void>(url: string, schema?: z.ZodType<Reply>) =>
    read({ method: 'DELETE', url }, schema),
};
