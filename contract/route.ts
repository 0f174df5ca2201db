import type { z } from 'zod';

/** Who may call a route. The studio and session rules read the `:id` in its path. */
export type Access = 'public' | 'signedIn' | 'moderator' | 'studioOwner' | 'sessionOwner' | 'sessionStaff';

/** One HTTP route. The server validates, guards and documents it from this, and the app calls it by this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without it the route answers 204, or sends a file itself. */
  reply?: z.ZodType;
  /** For a body that isn't JSON. */
  upload?: { contentType: 'multipart/form-data' | 'text/csv'; maxBytes: number };
}

export type Routes = Record<string, Route>;

type PartOf<R extends Route> = keyof R & ('params' | 'query' | 'body');

/** What a caller sends. */
export type InputOf<R extends Route> = { -readonly [Part in PartOf<R>]: z.input<R[Part]> };

/** What the server has after validation. */
export type ParsedOf<R extends Route> = { [Part in PartOf<R>]: z.output<R[Part]> };

export type ReplyOf<R extends Route> = R extends { reply: z.ZodType } ? z.output<R['reply']> : void;

/** The input as an argument list, which is empty for a route that takes nothing. */
export type ArgumentsOf<R extends Route> = [PartOf<R>] extends [never] ? [] : [input: InputOf<R>];

export interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export function pathOf(route: Route, { params = {}, query = {} }: AnyInput = {}): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
