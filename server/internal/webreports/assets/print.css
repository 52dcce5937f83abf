@page { size: landscape; margin: 12mm; }

:root {
  color-scheme: light;
  font-size: 12px;
  print-color-adjust: exact;
  -webkit-print-color-adjust: exact;
  --background: #ffffff;
  --card: #ffffff;
  --raised: #d9d9dc;
  --control: #e6e6e8;
  --text: #000000;
  --text-secondary: #55555a;
}

.accent { --tone: #8f5c00; --tone-text: #000000; }
.danger { --tone: #bd2a12; --tone-text: #000000; }
.success { --tone: #14753a; }
.info { --tone: #1263b3; }
.violet { --tone: #6242cc; }
.neutral { --tone: #55555a; }

body { max-width: none; padding: 0; }
.segments, .account, .filters, .actions, .chips, .notice a { display: none; }
.masthead { padding: 0; }

/* A grid does not let a table break across pages in every browser. */
.report { display: block; }
.report > * { margin-bottom: 10px; }
.card { padding: 10px; border-radius: 8px; }
.chart { padding-bottom: 32px; }
.chart svg { height: 110px; }
.figures, .chart, .sites, .notice, tr { break-inside: avoid; }
.table { padding: 0; border: 0; overflow: visible; }
th, td { padding: 4px 8px; }
