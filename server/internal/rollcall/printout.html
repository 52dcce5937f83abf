<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>{{.Title}} at {{.SiteName}}</title>
<style>
  @page { margin: 14mm; }
  body { margin: 0; color: #000; background: #fff; font: 9pt/1.35 system-ui, sans-serif; }
  header { display: flex; align-items: center; gap: 6pt; font-size: 12pt; font-weight: 700; }
  h1 { margin: 10pt 0 2pt; font-size: 18pt; }
  p { margin: 0; }
  ul { display: flex; gap: 8pt; margin: 10pt 0; padding: 0; list-style: none; }
  li { flex: 1; padding: 6pt 8pt; border: 1px solid #000; border-radius: 6pt; }
  li b { display: block; font-size: 16pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 4pt; border-bottom: 1px solid #bbb; text-align: left; vertical-align: top; }
  th { border-color: #000; }
  td:first-child { min-width: 80pt; font-weight: 600; overflow-wrap: anywhere; }
</style>
</head>
<body>
<header>
  <svg width="22" height="22" viewBox="0 0 24 24" aria-hidden="true"><rect x="2" y="3" width="20" height="4" rx="1.2"/><rect x="4" y="9" width="4" height="12" rx="1.2"/><rect x="16" y="9" width="4" height="12" rx="1.2"/><circle cx="12" cy="15" r="1.8"/></svg>
  Lintel
</header>
<h1>{{.Title}} at {{.SiteName}}</h1>
<p>Started {{.StartedAt.Format "Mon 2 Jan 2006, 15:04:05"}} by {{.StartedByName}}</p>
<p>Ended {{.EndedAt.Format "Mon 2 Jan 2006, 15:04:05"}}{{with .EndedByName}} by {{.}}{{end}}</p>
<ul>
  <li><b>{{.Totals.MissingCount}}</b>Missing</li>
  <li><b>{{.Totals.LeftCount}}</b>Swiped out</li>
  <li><b>{{.Totals.SafeCount}}</b>Safe</li>
  <li><b>{{.Totals.StaleCount}}</b>Not seen for 24 hours</li>
</ul>
<table>
<thead><tr>{{range .ColumnTitles}}<th>{{.}}</th>{{end}}</tr></thead>
<tbody>
{{range .Entries}}<tr>
<td>{{.FullName}}</td><td>{{.GetStatusLabel}}</td><td>{{.GetTypeLabel}}</td>
<td>{{with .HostName}}{{.}}{{end}}</td><td>{{with .Phone}}{{.}}{{end}}</td>
<td>{{with .LastDoorName}}{{.}}{{end}}</td><td>{{with .LastAt}}{{.Format "2 Jan, 15:04"}}{{end}}</td>
<td>{{with .MarkedAt}}{{.Format "15:04:05"}}{{end}}</td><td>{{with .MarkedByName}}{{.}}{{end}}</td>
</tr>
{{end}}</tbody>
</table>
</body>
</html>
