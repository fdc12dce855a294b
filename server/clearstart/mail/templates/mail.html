{% set accent = "#B3172B" if mail.is_urgent else "#00596B" %}
{% set container = "#FDE3E4" if mail.is_urgent else "#D9EFF4" %}
{% set title_font = "'Roboto Slab', Georgia, serif" %}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ mail.heading }}</title>
</head>
<body style="margin: 0; padding: 16px; background: #F2F6F7; color: #10232A; font: 16px/1.5 Roboto, Helvetica, Arial, sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; overflow-wrap: anywhere">
  <tr>
    <td style="padding: 16px 24px; border-radius: 16px 16px 0 0; background: #00596B; color: #FFFFFF; font: bold 18px {{ title_font }}">Clearstart</td>
  </tr>
  <tr>
    <td style="padding: 24px; border: 1px solid #DFE8EA; border-top: 0; border-radius: 0 0 16px 16px; background: #FFFFFF">
      <h1 style="margin: 0; color: {{ accent }}; font: bold 22px/1.3 {{ title_font }}">{{ mail.heading }}</h1>
      <p style="margin: 8px 0 0">{{ mail.summary }}</p>
      {% if mail.highlight %}
      <p style="margin: 20px 0 0; padding: 16px; border-radius: 12px; background: {{ container }}; color: {{ accent }}; font-size: 32px; font-weight: bold; text-align: center">{{ mail.highlight }}</p>
      {% endif %}
      {% if mail.details %}
      <table width="100%" cellpadding="0" cellspacing="0" style="margin-top: 12px; font-size: 15px">
        {% for label, value in mail.details %}
        <tr>
          <th scope="row" align="left" valign="top" width="88" style="padding: 10px 12px 10px 0; border-bottom: 1px solid #DFE8EA; color: #51656C; font-weight: normal">{{ label }}</th>
          <td style="padding: 10px 0; border-bottom: 1px solid #DFE8EA">{{ value }}</td>
        </tr>
        {% endfor %}
      </table>
      {% endif %}
      {% if mail.link %}
      <a href="{{ mail.link.url }}" style="display: block; margin-top: 24px; padding: 16px; border-radius: 28px; background: #00596B; color: #FFFFFF; font-weight: bold; text-align: center; text-decoration: none">{{ mail.link.label }}</a>
      {% endif %}
    </td>
  </tr>
  <tr>
    <td style="padding: 16px 24px; color: #51656C; font-size: 13px">{{ mail.footer }}</td>
  </tr>
</table>
</body>
</html>
