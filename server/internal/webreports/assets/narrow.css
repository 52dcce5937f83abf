body { padding: 0 16px 32px; }
.report { gap: 12px; }

.masthead { flex-wrap: wrap; column-gap: 16px; padding: 8px 0 16px; }
.masthead .segments { order: 1; overflow-x: auto; }
.segments, .actions { width: 100%; }
.segments a { flex: auto; padding: 0 8px; font-size: 0.8125rem; }
.actions .button { flex: 1; }

.filters .chips { flex-wrap: nowrap; margin: 0 -16px; padding: 0 16px; overflow-x: auto; scrollbar-width: none; }
.filters form > * { flex: 1 1 40%; min-width: 0; }
.filters select { min-width: 0; max-width: none; }

.notice a { display: block; padding: 10px 0 14px; }
.notice p:last-child a { margin-bottom: -10px; }

.figures .card { flex-basis: 40%; min-width: 0; padding: 12px; }
.figures dd { font-size: 1.375rem; }
.chart svg { width: calc(100% - 40px); height: 140px; margin-left: 36px; }
.chart text { font-size: 0.625rem; }

/* Each table row becomes a card: its title and tag first, then the other cells under their labels. */
.table { padding: 0; border: 0; border-radius: 0; background: none; }
.table h2 { padding: 4px 2px 8px; }
table { display: block; }
thead { display: none; }
tbody { display: grid; gap: 8px; }
tr {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 10px 8px;
  padding: 14px;
  border: 1px solid var(--raised);
  border-radius: 18px;
  background: var(--card);
}
tr td[class] { min-width: 0; max-width: none; padding: 0; border: 0; text-align: left; }
td.time, td.number, td.text { font-size: 0.8125rem; white-space: normal; }
td.time::before, td.number::before, td.text::before { content: attr(data-label); display: block; color: var(--text-secondary); font-size: 0.6875rem; }
td.title { grid-area: 1 / 1 / 2 / -1; font-size: 1rem; }
td.title:has(~ .status) { padding-right: 116px; }
tr td.status { grid-area: 1 / 1 / 2 / -1; justify-self: end; max-width: 110px; text-align: right; }
td.text:last-child { grid-column: 1 / -1; }
td.blank { display: none; }
.sites td.title { width: auto; }
.sites tr:not(:has(td:nth-child(6))) { grid-template-columns: repeat(2, minmax(0, 1fr)); }

@media (max-width: 359px) {
  h1 { font-size: 1.5rem; }
  .segments a { padding: 0 6px; font-size: 0.75rem; }
  .figures dd { font-size: 1.125rem; }
  .figures dt { font-size: 0.75rem; }
  .account span { display: none; }
  tr { grid-template-columns: repeat(2, minmax(0, 1fr)); }
}
