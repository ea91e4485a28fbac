<!doctype html>
<html lang="{{ get_language() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}Ourela{% endblock %}</title>
    <link rel="icon" href="/static/logo.svg" type="image/svg+xml">
    <link rel="stylesheet" href="{{ stylesheet_url }}">
    <script type="module" src="/static/form-guard.js"></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    <p id="offline-notice" class="offline-notice" role="status" hidden>{{ _("Connect to the internet to continue") }}</p>
    {% block body %}
    <main class="page">{% block content %}{% endblock %}</main>
    {% endblock %}
  </body>
</html>
