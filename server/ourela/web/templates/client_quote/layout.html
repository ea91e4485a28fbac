{# With `embedded_styles` this is a self-contained document; without, the client's page. #}
{% set is_page = not embedded_styles %}
<!doctype html>
<html lang="{{ get_language() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>{{ document_kind }} {{ number }} · {{ atelier.name }}</title>
    {% if is_page %}
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <link rel="icon" href="/static/logo.svg" type="image/svg+xml">
    <link rel="stylesheet" href="{{ stylesheet_url }}">
    {% block head %}{% endblock %}
    {% else %}
    <style>{{ embedded_styles | safe }}</style>
    {% endif %}
  </head>
  <body class="quote{{ ' quote-page' if is_page }}">
    <main>
      {% include "client_quote/header.html" %}
      {% block content scoped %}{% endblock %}
    </main>
  </body>
</html>
