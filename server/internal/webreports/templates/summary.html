{{define "summary"}}
<dl class="figures">
  {{range .Figures}}
  <div class="card{{with .Tone}} {{.}}{{end}}"><dt>{{.Label}}</dt><dd>{{formatFigure .}}</dd></div>
  {{end}}
</dl>
{{with layOutChart .Chart}}{{template "chart" .}}{{end}}
{{if .Sites}}{{template "sites" .}}{{end}}
{{end}}

{{define "chart"}}
<figure class="card chart">
  <figcaption>
    <h2>{{.Title}}</h2>
    <ul class="legend">{{range .Series}}<li class="{{.Tone}}">{{.Label}}</li>{{end}}</ul>
  </figcaption>
  <svg role="img" aria-label="{{.Title}}">
    {{range .GridLines}}
    <line x1="0" x2="100%" y1="{{.Position}}" y2="{{.Position}}"/>
    <text x="-8" y="{{.Position}}" dy="4" text-anchor="end">{{.Label}}</text>
    {{end}}
    {{range .AxisLabels}}<text x="{{.Position}}" y="100%" dy="20" text-anchor="middle">{{.Label}}</text>{{end}}
    {{range $bar := .Columns}}
    <g class="bar">
      <title>{{.Description}}</title>
      {{range .Segments}}<rect class="{{.Tone}}" x="{{$bar.X}}" width="{{$bar.Width}}" y="{{.Start}}" height="{{.Length}}" rx="2"/>{{end}}
    </g>
    {{end}}
  </svg>
</figure>
{{end}}

{{define "sites"}}
<div class="card table sites" role="region" aria-label="By site" tabindex="0">
  <h2>By site</h2>
  <table>
    <thead><tr><th scope="col">Site</th>{{range .Figures}}<th scope="col" class="number">{{.Label}}</th>{{end}}</tr></thead>
    <tbody>
      {{range layOutSites .}}
      <tr>
        <td class="title"><bdi>{{.SiteName}}</bdi><svg aria-hidden="true">
          {{- range .Segments}}<rect class="{{.Tone}}" x="{{.Start}}" width="{{.Length}}" height="100%" rx="2"/>{{end -}}
        </svg></td>
        {{range .Figures}}<td class="number" data-label="{{.Label}}">{{formatFigure .}}</td>{{end}}
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{end}}
