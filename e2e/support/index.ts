/** Playwright's `test`, with a `phone` that fails the test on any console error. */
import { test as base, expect } from '@playwright/test';

import { Phone } from './phone';

export const test = base.extend<{ phone: Phone }>({
  async phone({ page }, provide) {
    const phone = new Phone(page);
    await provide(phone);
    expect(phone.errors).toEqual([]);
  },
});

export { expect, Phone };
