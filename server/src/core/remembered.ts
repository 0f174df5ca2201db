const MAX_ENTRIES = 10_000;

/** Keeps a pure function's results. When it has too many, it starts afresh. */
export function remembered<Result>(compute: (key: string) => Result): (key: string) => Result {
  const results = new Map<string, Result>();

  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size === MAX_ENTRIES) results.clear();
      results.set(key, (result = compute(key)));
    }
    return result;
  };
}
