{{template "top" .}}
<main class="state">
  <img src="{{.BasePath}}/assets/error.svg" alt="" width="200" height="184">
  <h1>{{.Title}}</h1>
  <p>{{.Message}}</p>
  <a class="button" href="{{.BasePath}}/">Go to the reports</a>
</main>
{{template "bottom"}}
