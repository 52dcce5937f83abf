{{template "top" .}}
<main class="sign-in">
  <img src="{{.BasePath}}/assets/mark.svg" alt="" width="72" height="72">
  <h1>Lintel reports</h1>
  <p>Sign in with the account that you use in the app.</p>
  <form method="post" action="{{.ActionURL}}">
    <input type="hidden" name="csrfToken" value="{{.CSRFToken}}">
    <label>E-mail
      <input type="email" name="email" value="{{.Email}}" autocomplete="username" maxlength="254" required{{if not .Email}} autofocus{{end}}>
    </label>
    <label>Password
      <input type="password" name="password" autocomplete="current-password" required{{if .Email}} autofocus{{end}}>
    </label>
    {{with .ErrorMessage}}<p class="notice danger" role="alert">{{.}}</p>{{end}}
    <button class="button primary">Sign in</button>
  </form>
  <p class="hint">Forgot your password? Reset it in the app.</p>
</main>
{{template "bottom"}}
