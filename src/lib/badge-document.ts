import type { Visitor } from '@/api/schema.gen';
import type { PrintDocument } from '@/services/types';

import { formatBadgeCode } from './badge-code';
import { encodeCode128C } from './code128';
import { getInitials } from './format-text';
import { formatDateTime, formatDateWithYear } from './format-time';
import type { VisitorWithCode } from './visitor-text';

/** A 62 × 100 mm label, in points. */
const LABEL_SIZE = { width: 176, height: 283 };

// Sizes are in rem, which fits the badge to a label and keeps it 62 mm wide on larger paper.
const STYLES = `
  @page { margin: 0 }
  html { font-size: min(100vw / 24, 62mm / 24) }
  body { margin: 0; background: #fff; color: #000; font: 1rem/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif }
  main { display: flex; flex-direction: column; align-items: center; gap: .6rem; box-sizing: border-box;
    width: 24rem; height: 38rem; padding: 1.5rem 1.4rem 1rem; overflow: hidden; text-align: center }
  main > * { flex: none; max-width: 100%; margin: 0; overflow-wrap: anywhere }
  header { display: flex; align-items: center; justify-content: space-between; width: 100%; padding-bottom: .6rem;
    border-bottom: .25rem solid; font-size: 1.6rem; font-weight: 800; letter-spacing: .15rem }
  header svg { width: 2.4rem; height: 2.4rem }
  .portrait { flex: 0 1 11rem; min-height: 0; aspect-ratio: 1; margin-top: auto; border-radius: 50%; object-fit: cover }
  .initials { display: grid; place-content: center; box-sizing: border-box; overflow: hidden; border: .2rem solid; font-size: 3.6rem; font-weight: 800 }
  h1 { line-height: 1.1 }
  .company { font-size: 1.3rem }
  .barcode { width: 21rem; height: 5rem; margin-top: auto }
  .code { font-size: 1.2rem; letter-spacing: .2rem }`;

const LOGO = `<svg viewBox="0 0 64 64"><rect x="5" y="8" width="54" height="12" rx="4"/>
  <rect x="12" y="24" width="11" height="33" rx="4"/><rect x="41" y="24" width="11" height="33" rx="4"/>
  <circle cx="32" cy="40" r="4"/></svg>`;

/** The badge that a visitor wears. */
export function buildBadgeDocument(visitor: VisitorWithCode, photoDataUri?: string): PrintDocument {
  const date = formatDateWithYear(visitor.checkInAt ?? visitor.expectedAt);
  return buildDocument(visitor, 'VISITOR', date, photoDataUri);
}

/** The pass that a visitor shows on arrival. */
export function buildPassDocument(visitor: VisitorWithCode): PrintDocument {
  return buildDocument(visitor, 'VISITOR PASS', formatDateTime(visitor.expectedAt));
}

function buildDocument(
  visitor: VisitorWithCode,
  title: string,
  date: string,
  photoDataUri?: string,
): PrintDocument {
  const { moduleCount, path } = encodeCode128C(visitor.badgeCode);
  const html = `<!doctype html>
    <html lang="en">
    <head><meta charset="utf-8"><title>${title}</title><meta name="viewport" content="width=device-width"><style>${STYLES}</style></head>
    <body><main>
      <header>${LOGO}${title}</header>
      ${buildPortrait(visitor, photoDataUri)}
      <h1 dir="auto" style="font-size: ${getNameSizeRem(visitor.fullName)}rem">${escapeHtml(visitor.fullName)}</h1>
      <p dir="auto" class="company">${escapeHtml(visitor.company ?? '')}</p>
      <p>Host ${escapeHtml(visitor.hostName)}<br>${escapeHtml(visitor.siteName)} · ${date}</p>
      <svg class="barcode" viewBox="0 0 ${moduleCount} 1" preserveAspectRatio="none"><path d="${path}"/></svg>
      <p class="code">${formatBadgeCode(visitor.badgeCode)}</p>
    </main></body>
    </html>`;
  return { html, pageSize: LABEL_SIZE };
}

function buildPortrait({ fullName }: Visitor, photoDataUri: string | undefined): string {
  return photoDataUri
    ? `<img class="portrait" alt="" src="${escapeHtml(photoDataUri)}">`
    : `<div class="portrait initials">${escapeHtml(getInitials(fullName))}</div>`;
}

function getNameSizeRem(fullName: string): number {
  if (fullName.length <= 26) return 2.6;
  return fullName.length <= 60 ? 1.7 : 1.2;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
