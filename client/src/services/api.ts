import {
  pathOf,
  type AnyInput,
  type ArgumentsOf,
  type ReplyOf,
  type Route,
  type Routes,
} from '@eightcount/contract/route';
import { errorReply } from '@eightcount/contract/schemas/common';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Failure, type FailureCode } from '../core/failure';
import type { Files, FileUpload } from '../ports/files';
import { useAuthStore } from '../stores/auth';
import { useConnectionStore } from '../stores/connection';

// A large import takes the server a while.
const UPLOAD_TIMEOUT_MS = 120_000;

export const http = axios.create({ timeout: 20_000, responseType: 'text', validateStatus: null });

export function authorizationHeader(token = useAuthStore.getState().token): { authorization?: string } {
  return token ? { authorization: `Bearer ${token}` } : {};
}

function refusalIn(body: string, status: number): Failure {
  try {
    const { code, details } = errorReply.parse(JSON.parse(body));
    return new Failure(code as FailureCode, details);
  } catch {
    // The answer is a proxy's, not the server's.
    return new Failure(status === 413 ? 'too_large' : 'unavailable');
  }
}

/** The one way out to the server: whatever goes wrong becomes a `Failure`. */
async function exchange<Body extends string | ArrayBuffer>(
  send: (headers: Record<string, string>) => Promise<Pick<AxiosResponse<Body>, 'status' | 'data'>>,
): Promise<Body> {
  if (!useConnectionStore.getState().isOnline) throw new Failure('offline');

  const { token } = useAuthStore.getState();
  const { status, data } = await send(authorizationHeader()).catch(() => Promise.reject(new Failure('unreachable')));
  if (status < 400) return data;

  const failure = refusalIn(typeof data === 'string' ? data : new TextDecoder().decode(data), status);
  if (failure.code === 'signed_out' && useAuthStore.getState().token === token) useAuthStore.setState({ token: null });
  throw failure;
}

function request<Body extends string | ArrayBuffer>(
  route: Route,
  input: AnyInput = {},
  config?: AxiosRequestConfig,
): Promise<Body> {
  // Without a body, axios would call the request a form.
  const contentType = input.body !== undefined && (route.upload?.contentType ?? 'application/json');
  return exchange<Body>((headers) =>
    http.request({
      method: route.method,
      url: pathOf(route, input),
      data: input.body,
      timeout: route.upload && UPLOAD_TIMEOUT_MS,
      headers: { ...headers, 'content-type': contentType },
      ...config,
    }),
  );
}

export type Call<R extends Route> = ((...input: ArgumentsOf<R>) => Promise<ReplyOf<R>>) & { route: R };

/** Sends JSON or, to a route that takes a file as its body, an `ArrayBuffer`. */
export async function send<R extends Route>(route: R, input?: AnyInput): Promise<ReplyOf<R>> {
  const body = await request<string>(route, input);
  return route.reply ? JSON.parse(body) : (undefined as ReplyOf<R>);
}

/** One typed function for each of an area's routes. */
export function serviceOf<Area extends Routes>(routes: Area): { [Name in keyof Area]: Call<Area[Name]> } {
  const calls = Object.entries(routes).map(([name, route]) => [
    name,
    Object.assign((input?: AnyInput) => send(route, input), { route }),
  ]);
  return Object.fromEntries(calls);
}

/** For a route that answers with a file. */
export async function fetchBytes<R extends Route>(
  route: R,
  ...[input]: ArgumentsOf<R>
): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await request<ArrayBuffer>(route, input as AnyInput, { responseType: 'arraybuffer' }));
}

/** For a multipart route. The phone streams the file itself. */
export async function uploadFile<R extends Route & { reply: unknown }>(
  files: Files,
  route: R,
  { params, ...upload }: Omit<FileUpload, 'url' | 'headers'> & Pick<AnyInput, 'params'>,
): Promise<ReplyOf<R>> {
  const url = http.getUri({ url: pathOf(route, { params }) });
  const reply = await exchange(async (headers) => {
    const { status, body } = await files.upload({ ...upload, url, headers });
    return { status, data: body };
  });
  return JSON.parse(reply);
}
