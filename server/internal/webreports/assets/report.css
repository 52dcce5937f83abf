.report { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
.heading { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px; overflow-wrap: anywhere; }
.dates { white-space: nowrap; }
.variants { justify-self: start; }

.filters { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
.filters form { display: flex; flex-wrap: wrap; align-items: flex-end; gap: 8px; }
.filters select { min-width: 168px; max-width: 280px; }

.figures { display: flex; flex-wrap: wrap; gap: 8px; }
.figures .card { display: flex; flex: 1 1 0; flex-direction: column-reverse; justify-content: flex-end; min-width: max-content; }
.figures dt { color: var(--text-secondary); font-size: 0.8125rem; }
.figures dd { color: var(--tone, var(--text)); font: 800 1.5rem/1.3 Nunito, system-ui, sans-serif; }

rect { fill: var(--tone); }
.chart { padding-bottom: 40px; }
.chart figcaption { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 4px 16px; margin-bottom: 24px; }
.chart svg { display: block; width: calc(100% - 48px); height: 180px; margin-left: 48px; overflow: visible; }
.chart line { stroke: var(--control); }
.chart text { fill: var(--text-secondary); font-size: 0.6875rem; }
/* Segments are positioned from the baseline, and SVG's y axis points down. */
.bar { transform: scaleY(-1); transform-origin: center; }
.bar:hover { opacity: 0.75; }
.legend { display: flex; flex-wrap: wrap; gap: 4px 12px; padding: 0; color: var(--text-secondary); font-size: 0.75rem; list-style: none; }
.legend li::before { content: ''; display: inline-block; width: 8px; height: 8px; margin-right: 6px; border-radius: 50%; background: var(--tone); }

.table { padding: 4px 8px; overflow-x: auto; }
.table h2 { padding: 12px 8px 0; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 10px 8px; text-align: left; }
th { color: var(--text-secondary); font-size: 0.75rem; font-weight: 500; }
td { border-top: 1px solid var(--raised); vertical-align: baseline; }
td small { display: block; color: var(--text-secondary); font: 0.75rem/1.45 Inter, system-ui, sans-serif; white-space: pre-line; }
td.title { font: 700 0.9375rem/1.35 Nunito, system-ui, sans-serif; }
td.title, td.text { min-width: 120px; max-width: 320px; overflow-wrap: anywhere; white-space: pre-line; }
td.time, td.number { font-variant-numeric: tabular-nums; white-space: nowrap; }
td.status small { margin-top: 2px; }
td.blank { color: var(--text-secondary); }
.number { text-align: right; }
.sites .title { width: 26%; }
.sites svg { display: block; width: 100%; height: 6px; margin: 6px 0 4px; }

.pager { display: flex; flex-wrap: wrap; align-items: center; gap: 12px 24px; }
.pager p { flex: 1; }
