/** Gives each "Try another" a new picture, so that she can see that something happened. */

/** `choicesAt` lists an attempt's pictures, best first. Undefined when it has none. */
export function coverAt(
  attempt: number,
  choicesAt: (attempt: number) => string[]
): string | undefined {
  const [best, nextBest = best] = choicesAt(attempt);
  // The last try showed one of its best two, so the tries before it seldom matter.
  const wasJustShown =
    attempt > 0 &&
    choicesAt(attempt - 1)
      .slice(0, 2)
      .includes(best) &&
    coverAt(attempt - 1, choicesAt) === best;
  return wasJustShown ? nextBest : best;
}
