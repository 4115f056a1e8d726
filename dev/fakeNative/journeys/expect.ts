/** Assertions that work in Hermes, which has no `node:assert`. */
export function expectThat(claim: string, isTrue: unknown, evidence?: unknown): void {
  if (!isTrue) {
    throw new Error(`Not true: ${claim}. ${JSON.stringify(evidence) ?? ''}`);
  }
}

export function expectSame(claim: string, got: unknown, wanted: unknown): void {
  expectThat(claim, JSON.stringify(got) === JSON.stringify(wanted), { got, wanted });
}
