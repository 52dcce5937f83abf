<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light only">
<title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F2F2F3">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#121212;overflow-wrap:break-word">
  <tr>
    <td style="padding:16px 20px;background:#121212;border-radius:18px 18px 0 0">
      <img src="cid:logo.png" width="40" height="40" alt="" style="vertical-align:middle;border-radius:10px">
      <span style="vertical-align:middle;padding-left:4px;font-size:20px;font-weight:800;color:#FFFFFF">Lintel</span>
    </td>
  </tr>
  <tr>
    <td style="padding:28px 24px;background:#FFFFFF;border-radius:0 0 18px 18px">
      <h1 style="margin:0;font-size:24px;line-height:30px;font-weight:800">{{.Heading}}</h1>
      {{range .Paragraphs}}
      <p style="margin:12px 0 0;font-size:16px;line-height:24px;color:#3C3C41">{{.}}</p>
      {{end}}
      {{with .Image}}
      <div style="margin-top:24px;text-align:center">
        <img src="cid:image.png" width="{{.Width}}" alt="{{.Description}}" style="max-width:100%;background:#FFFFFF">
        <p style="margin:8px 0 0;font-size:16px;font-weight:600;letter-spacing:2px">{{.Caption}}</p>
      </div>
      {{end}}
      {{with .Details}}
      <table width="100%" cellpadding="0" cellspacing="0" style="margin-top:24px;table-layout:fixed;font-size:15px;line-height:22px">
        {{range .}}
        <tr>
          <th scope="row" width="30%" align="left" valign="top" style="padding:10px 0;border-top:1px solid #E4E4E7;font-weight:400;color:#626268">{{.Label}}</th>
          <td align="right" style="padding:10px 0;border-top:1px solid #E4E4E7;font-weight:600">{{.Value}}</td>
        </tr>
        {{end}}
      </table>
      {{end}}
      {{with .Button}}
      <a href="{{.URL}}" style="display:block;margin-top:24px;padding:16px 24px;border-radius:27px;background:#FFAD00;font-size:16px;line-height:22px;font-weight:700;color:#000000;text-align:center;text-decoration:none">{{.Label}}</a>
      {{end}}
      {{with .Footnote}}
      <p style="margin:20px 0 0;font-size:13px;line-height:20px;color:#626268">{{.}}</p>
      {{end}}
    </td>
  </tr>
</table>
</body>
</html>
