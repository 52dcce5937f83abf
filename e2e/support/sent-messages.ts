import { expect } from '@playwright/test';

import type { DevServer } from './dev-server';

interface SentMessages {
  emails: {
    toAddress: string;
    subject: string;
    text: string;
    html: string;
    images: InlineImage[];
  }[];
  sms: { to: string; text: string }[];
  pushes: { token: string; title: string; body: string; notificationId: string; path: string }[];
}

interface InlineImage {
  name: string;
  /** Base64. */
  png: string;
}

type SentEmail = SentMessages['emails'][number];

/** Waits until the dev server's recording sender has a matching message, and returns the latest. */
export async function waitForMessage<Channel extends keyof SentMessages>(
  server: DevServer,
  channel: Channel,
  isMatch: (message: SentMessages[Channel][number]) => boolean,
): Promise<SentMessages[Channel][number]> {
  const findMessage = async () => (await server.get('/dev/messages'))[channel].findLast(isMatch);
  await expect.poll(findMessage).toBeDefined();
  return findMessage();
}

export function waitForEmail(server: DevServer, address: string): Promise<SentEmail> {
  return waitForMessage(server, 'emails', ({ toAddress }) => toAddress === address);
}

/** Returns the e-mail's HTML as a mail app shows it, with its images in place. */
export function inlineEmailImages({ html, images }: SentEmail): string {
  return images.reduce(
    (result, { name, png }) => result.replace(`cid:${name}`, `data:image/png;base64,${png}`),
    html,
  );
}
