/** Works each answer out once. A long sheet repeats few names. */
export function memoise<A, R>(work: (argument: A) => R, keyOf: (argument: A) => string): (argument: A) => R {
  const known = new Map<string, { answer: R }>();
  return (argument) => {
    const key = keyOf(argument);
    const entry = known.get(key) ?? { answer: work(argument) };
    known.set(key, entry);
    return entry.answer;
  };
}
