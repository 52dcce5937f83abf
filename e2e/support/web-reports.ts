import type { Page } from '@playwright/test';

/** Submits the web reports' sign-in form, which `page` must be showing. */
export async function submitWebSignIn(page: Page, user: { email: string; password: string }) {
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password').fill(user.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
