import type { Page } from '@playwright/test';

/** Presses the import wizard's file button and picks a file of `lines`. */
export async function chooseFile(
  page: Page,
  lines: string[],
  { name = 'staff.csv', encoding = 'utf8' }: { name?: string; encoding?: BufferEncoding } = {},
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}
