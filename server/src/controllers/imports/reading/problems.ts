import type texts from '../../../locales/en/imports.json';

export type ProblemCode = keyof (typeof texts)['problems'];

export interface Problem {
  line: number;
  code: ProblemCode;
  /** For the problem's sentence. */
  values?: Record<string, unknown>;
}

/** What a cell's reader gives in place of a value. */
export class Unreadable {
  constructor(
    readonly code: ProblemCode,
    readonly values: Problem['values'] = {},
  ) {}
}
