/** The few shape checks that loading needs. zod would slow the first screen. */

export type Check = (value: unknown) => boolean;

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isText: Check = (value) => typeof value === 'string';
export const isNumber: Check = (value) => typeof value === 'number';
export const isFlag: Check = (value) => typeof value === 'boolean';

const STARTS_WITH_DAY = /^\d{4}-\d\d-\d\d/;
export const isDate: Check = (value) =>
  typeof value === 'string' && STARTS_WITH_DAY.test(value);

export const orNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);

export const oneOf =
  (choices: readonly unknown[]): Check =>
  (value) =>
    choices.includes(value);

export const listOf =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);

export const recordOf =
  (check: Check): Check =>
  (value) =>
    isObject(value) && Object.values(value).every(check);

/** Fields that are not named may hold anything. */
export function withFields<Shape>(checks: { [Name in keyof Shape]?: Check }): Check {
  const fields = Object.entries(checks).map(([name, check]) => ({
    name,
    check: check as Check,
  }));
  return (value) =>
    isObject(value) && fields.every(({ name, check }) => check(value[name]));
}

function hasTypeOf(example: unknown, value: unknown): boolean {
  if (Array.isArray(example)) {
    return Array.isArray(value);
  }
  return isObject(example) ? isObject(value) : typeof value === typeof example;
}

/** What a slice's initial state says of its shape. A missing field takes its default. */
export const like =
  (initial: unknown): Check =>
  (value) => {
    if (initial === null) {
      return value === null || isObject(value);
    }
    return isObject(initial) && isObject(value)
      ? Object.entries(initial).every(
          ([name, example]) =>
            example === null || !(name in value) || hasTypeOf(example, value[name])
        )
      : hasTypeOf(initial, value);
  };
