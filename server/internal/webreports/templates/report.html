{{template "top" .}}
<main class="report">
  <div class="heading">
    <div>
      <h1>{{.Title}}</h1>
      <p>{{.Viewer.OrgName}} · {{.SiteName}}{{if not .FilterError}} · <span class="dates">{{formatDateRange .Filter.From .Filter.To}}</span>{{end}}</p>
    </div>
    {{if .Table.Rows}}
    <div class="actions">
      {{if not .Viewer.IsEmbedded}}<button class="button" id="print" type="button">Print</button>{{end}}
      <a class="button primary" href="{{.ExportURL}}">Export CSV</a>
    </div>
    {{end}}
  </div>

  {{template "filters" .}}

  {{if .FilterError}}
    <p class="notice danger" role="alert">{{.FilterError}}</p>
  {{else}}
    {{with .Table.Summary}}
      {{with .OpenItems}}{{template "open-items" $}}{{end}}
      {{if $.Table.Rows}}{{template "summary" .}}{{end}}
    {{end}}
    {{if .Table.Rows}}
      {{with .Variants}}<nav class="segments variants" aria-label="Rows">{{template "links" .}}</nav>
      {{else}}<h2>Newest first</h2>{{end}}
      {{template "rows" .}}
    {{else}}
      <div class="state">
        <img src="{{.BasePath}}/assets/empty.svg" alt="" width="200" height="184">
        <h2>Nothing to report</h2>
        <p>Nothing matches on these dates. Choose other dates or filters above.</p>
      </div>
    {{end}}
    <p class="hint">As of {{.ReadAt.Format "2 Jan 2006, 15:04"}}. Times are each site's own.</p>
  {{end}}
</main>
{{template "bottom"}}

{{define "filters"}}
<div class="filters">
  <nav class="chips" aria-label="Date presets">{{template "links" .Presets}}</nav>
  <form method="get" action="{{.BasePath}}/{{.Kind}}">
    <input type="hidden" name="limit" value="{{.Filter.PageSize}}">
    <label>From <input type="date" name="from" value="{{.Filter.From.Format "2006-01-02"}}" required></label>
    <label>To <input type="date" name="to" value="{{.Filter.To.Format "2006-01-02"}}" required></label>
    {{if gt (len .Sites) 1}}<label>Site <select name="siteId">{{template "options" .Sites}}</select></label>{{end}}
    {{with .Statuses}}<label>Status <select name="status">{{template "options" .}}</select></label>{{end}}
    <button class="button">Apply</button>
  </form>
</div>
{{end}}

{{define "options"}}
{{range .}}<option value="{{.Value}}"{{if .IsSelected}} selected{{end}}>{{.Label}}</option>{{end}}
{{end}}

{{define "open-items"}}
{{$items := .Table.Summary.OpenItems}}
{{$pending := describePendingApprovals $items}}
{{if or $items.IncompleteDayCount $pending}}
<section class="notice accent">
  <h2>These figures can still change</h2>
  {{with $items.IncompleteDayCount}}
  <p><span>A punch is missing on {{formatCount . "day" "days"}}.</span> <a href="{{$.IncompleteDaysURL}}">See incomplete days</a></p>
  {{end}}
  {{with $pending}}
  <p><span>Waiting for approval: {{.}}.</span> <a href="{{$.ApprovalsURL}}">Open approvals in the app</a></p>
  {{end}}
</section>
{{end}}
{{end}}

{{define "rows"}}
<div class="card table rows" role="region" aria-label="Report rows" tabindex="0">
  <table>
    <thead><tr>{{range .Table.Headers}}<th scope="col" class="{{.Style}}">{{.Label}}</th>{{end}}</tr></thead>
    <tbody>
      {{- range .Table.Rows}}
      <tr>
        {{- range $index, $cell := .}}{{$header := index $.Table.Headers $index}}
        <td class="{{$header.Style}}{{if not .Text}} blank{{end}}" data-label="{{$header.Label}}">
          {{- if .Tone}}<span class="tag {{.Tone}}">{{.Text}}</span>{{else}}<bdi>{{or .Text "–"}}</bdi>{{end}}
          {{- with .Detail}}<small>{{.}}</small>{{end -}}
        </td>
        {{- end}}
      </tr>
      {{- end}}
    </tbody>
  </table>
</div>
{{with .Pager}}
<nav class="pager" aria-label="Pages">
  <p>Rows {{formatNumber .FirstRowNumber}}–{{formatNumber .LastRowNumber}}{{if .NextURL}}; more follow{{else}} of {{formatNumber .LastRowNumber}}{{end}}</p>
  {{if or .FirstURL .NextURL (gt .LastRowNumber 50)}}<div class="chips"><span>Per page</span>{{template "links" .PageSizes}}</div>{{end}}
  <div class="actions">
    {{with .FirstURL}}<a class="button" href="{{.}}">First</a>{{end}}
    {{with .PreviousURL}}<a class="button" href="{{.}}" rel="prev">Previous</a>{{end}}
    {{with .NextURL}}<a class="button" href="{{.}}" rel="next">Next</a>{{end}}
  </div>
</nav>
{{end}}
{{end}}
