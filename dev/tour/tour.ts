import type { AnyInput, ReplyOf, Route } from '@eightcount/contract/route';
import { ApiClient } from '../apiClient';
import type { TestServer } from '../server/testServer';

export interface RecordedCall {
  route: Route;
  input: AnyInput;
  token?: string;
  ms: number;
  replyBytes: number;
}

/** Notes each of its calls. It makes one at a time. */
export class Tourist extends ApiClient {
  private replyBytes = 0;

  constructor(
    private readonly calls: RecordedCall[],
    baseUrl: string,
    token?: string,
    readonly user = { id: '', email: '' },
  ) {
    super(baseUrl, token);
  }

  override async send<R extends Route>(route: R, input: AnyInput = {}, body?: FormData | Blob): Promise<ReplyOf<R>> {
    const startedAt = performance.now();
    const reply = await super.send(route, input, body).catch((cause) => {
      throw new Error(`${route.method} ${route.path}: ${cause.message}`, { cause });
    });
    this.calls.push({
      route,
      input,
      token: this.token,
      ms: performance.now() - startedAt,
      replyBytes: this.replyBytes,
    });
    return reply;
  }

  override async fetch(path: string, init?: RequestInit): Promise<Response> {
    const response = await super.fetch(path, init);
    this.replyBytes = (await response.clone().arrayBuffer()).byteLength;
    return response;
  }
}

export interface Cast {
  server: TestServer;
  visitor: Tourist;
  owner: Tourist;
  teacher: Tourist;
  dancer: Tourist;
  guest: Tourist;
  moderator: Tourist;
  studioId: string;
}

/** Deletes and cancels what a leg of the tour has made. */
export type Undo = () => Promise<unknown>;

export const BERLIN = { lat: 52.52, lng: 13.405 };
export const TIMEZONE = 'Europe/Berlin';
