import { pathOf, type AnyInput, type ArgumentsOf, type ReplyOf, type Route } from '@eightcount/contract/route';
import type { ErrorDetails, ErrorReply } from '@eightcount/contract/schemas/common';

export class ApiRefusal extends Error {
  readonly code: string;
  readonly details?: ErrorDetails;

  constructor(
    readonly status: number,
    { code, details }: ErrorReply,
  ) {
    super(details ? `${code} ${JSON.stringify(details)}` : code);
    this.code = code;
    this.details = details;
  }
}

/** Calls the API by its contract, for demo data, fakes and tests. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  /** Gives the reply, or throws the refusal. */
  call<R extends Route>(route: R, ...[input]: ArgumentsOf<R>): Promise<ReplyOf<R>> {
    const { body } = (input ?? {}) as AnyInput;
    if (body === undefined) return this.send(route, input as AnyInput);
    return this.send(route, input as AnyInput, new Blob([JSON.stringify(body)], { type: 'application/json' }));
  }

  /** Like `call`, for a form or a file. */
  async send<R extends Route>(route: R, input: AnyInput, body?: FormData | Blob): Promise<ReplyOf<R>> {
    const response = await this.fetch(pathOf(route, input), { method: route.method, body });
    if (!response.ok) throw new ApiRefusal(response.status, (await response.json()) as ErrorReply);
    return (route.reply ? await response.json() : undefined) as ReplyOf<R>;
  }

  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const authorization = this.token && { authorization: `Bearer ${this.token}` };
    return fetch(this.baseUrl + path, { ...init, headers: { ...authorization, ...init.headers } });
  }
}

/** The body of a multipart route. */
export function formWith(file: Uint8Array | Blob, fields: Record<string, unknown> = {}, fileName = 'upload'): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.append(name, String(value));
  form.append('file', file instanceof Blob ? file : new Blob([new Uint8Array(file)]), fileName);
  return form;
}
