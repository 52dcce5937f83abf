{{define "top" -}}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#121212">
  <title>{{.Title}} · Lintel</title>
  <link rel="icon" href="{{.BasePath}}/assets/mark.svg">
  <link rel="stylesheet" href="{{.BasePath}}/assets/base.css">
  <link rel="stylesheet" href="{{.BasePath}}/assets/report.css">
  <link rel="stylesheet" href="{{.BasePath}}/assets/narrow.css" media="screen and (max-width: 760px)">
  <link rel="stylesheet" href="{{.BasePath}}/assets/print.css" media="print">
  <script defer src="{{.BasePath}}/assets/report.js"></script>
</head>
<body>
{{with .Viewer}}
<header class="masthead">
  {{if not .IsEmbedded}}
  <a class="brand" href="{{$.BasePath}}/"><img src="{{$.BasePath}}/assets/mark.svg" alt="" width="30" height="30">Lintel</a>
  {{end}}
  {{with $.Tabs}}<nav class="segments" aria-label="Reports">{{template "links" .}}</nav>{{end}}
  {{if not .IsEmbedded}}
  <form class="account" method="post" action="{{$.BasePath}}/sign-out">
    <input type="hidden" name="csrfToken" value="{{$.CSRFToken}}">
    <span>{{.DisplayName}}</span>
    <button class="button">Sign out</button>
  </form>
  {{end}}
</header>
{{end}}
{{- end}}

{{define "bottom"}}
</body>
</html>
{{end}}

{{define "links"}}
{{range .}}<a href="{{.URL}}"{{if .IsCurrent}} aria-current="true"{{end}}>{{.Label}}</a>{{end}}
{{end}}
