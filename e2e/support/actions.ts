import type { Page } from '@playwright/test';

import type { Phone } from './phone';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

export async function pickLeaveDates(phone: Phone, from: string, to: string) {
  await pressButton(phone.page, /^First day/);
  await phone.pickDateTime(from);
  await pressButton(phone.page, /^Last day/);
  await phone.pickDateTime(to);
}
