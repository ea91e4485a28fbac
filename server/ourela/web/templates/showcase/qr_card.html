{% from "showcase/macros.html" import atelier_heading %}
<!doctype html>
<html lang="{{ get_language() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ showcase.name }}</title>
    <style>{{ embedded_styles | safe }}</style>
  </head>
  <body class="qr-sheet">
    <main class="qr-card">
      {% if logo_source %}<img class="qr-card-logo" src="{{ logo_source }}" alt="">{% endif %}
      {{ atelier_heading(showcase) }}
      <img class="qr-card-code" src="{{ code_source }}" alt="{{ _("QR code of {address}", address=address) }}">
      <p class="heading">{{ _("Scan to see my work and ask for a quote") }}</p>
      <p class="secondary">{{ address }}</p>
    </main>
  </body>
</html>
