<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" content="#121212">
<title>Open in Lintel</title>
<style nonce="{{.Nonce}}">
  body { display: grid; place-items: center; min-height: 100dvh; margin: 0; background: #121212; color: #fff; font: 16px/1.5 Inter, system-ui, sans-serif; }
  main { box-sizing: border-box; width: 100%; max-width: 400px; padding: 24px; text-align: center; }
  h1 { margin: 16px 0 8px; font-size: 28px; font-weight: 800; line-height: 1.2; }
  p { margin: 0; color: #a1a1a6; }
  a { display: block; margin: 32px 0 24px; padding: 15px; border-radius: 27px; background: #ffad00; color: #000; font-weight: 700; text-decoration: none; }
  a:active { opacity: 0.8; }
  aside { padding: 16px; border-radius: 18px; background: #1c1c1c; font-size: 14px; text-align: left; }
</style>
</head>
<body>
<main>
  <svg width="72" height="72" viewBox="0 0 64 64" fill="#FFAD00" role="img" aria-label="Lintel">
    <rect x="5" y="8" width="54" height="12" rx="4"/>
    <rect x="12" y="24" width="11" height="33" rx="4"/>
    <rect x="41" y="24" width="11" height="33" rx="4"/>
    <circle cx="32" cy="40" r="4"/>
  </svg>
  <h1>Continue in the app</h1>
  <p>This link opens in Lintel on your phone.</p>
  <a id="app-link" href="lintel://">Open Lintel</a>
  <aside>
    <strong>Nothing happens?</strong>
    <p>Open this link on a phone that has the Lintel app. Your administrator can tell you where to get it.</p>
    <noscript><p>This page also needs JavaScript.</p></noscript>
  </aside>
</main>
<script nonce="{{.Nonce}}">
  const [path, query] = location.hash.slice(1).split('?');
  const params = new URLSearchParams(query);
  params.set('server', {{.PublicURL}});
  document.getElementById('app-link').href = 'lintel://' + path + '?' + params;
</script>
</body>
</html>
