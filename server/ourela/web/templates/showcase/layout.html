{% extends "base.html" %}
{% block title %}{{ atelier.name }}{% endblock %}
{% block body %}
<main class="page showcase {% block page_class %}{% endblock %}">
  {% block header %}
  {% from "macros.html" import icon %}
  <header class="media-row inset">
    <a class="round-button" href="{{ path }}" aria-label="{{ _("Back to the showcase") }}">{{ icon("arrow-left") }}</a>
    <strong>{{ atelier.name }}</strong>
  </header>
  {% endblock %}
  {% block content %}{% endblock %}
  {% if showcase.footer_text %}<footer class="showcase-footer small secondary">{{ showcase.footer_text }}</footer>{% endif %}
</main>
{% endblock %}
