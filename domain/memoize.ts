const MAX_ENTRY_COUNT = 2_000;

/** Caches the results of a pure function. The cache is cleared at `MAX_ENTRY_COUNT` entries. */
export function memoizeFunction<Arguments extends (string | number)[], Result>(
  computeResult: (...parameters: Arguments) => Result,
): (...parameters: Arguments) => Result {
  const resultsByKey = new Map<string, Result>();
  return (...parameters) => {
    const key = parameters.join('|');
    const cachedResult = resultsByKey.get(key);
    if (cachedResult !== undefined) return cachedResult;

    if (resultsByKey.size >= MAX_ENTRY_COUNT) resultsByKey.clear();
    const result = computeResult(...parameters);
    resultsByKey.set(key, result);
    return result;
  };
}
