{% extends "base.html" %}
{% from "macros.html" import icon %}
{% block title %}{{ showcase.name }}{% endblock %}
{% block body %}
{% if is_preview %}<p class="notice preview-notice">{{ _("This is a preview, so its buttons are off.") }} <a href="/showcase/edit">{{ _("Back to the editor") }}</a></p>{% endif %}
<main class="page showcase{% if is_wide is defined %} showcase-wide{% endif %}">
  {% block header %}
  <header class="media-row showcase-bar">
    <a class="round-button" href="{{ path }}" aria-label="{{ _("Back to the showcase") }}">{{ icon("arrow-left") }}</a>
    <strong>{{ showcase.name }}</strong>
    {% block header_action %}{% endblock %}
  </header>
  {% endblock %}
  {% block content %}{% endblock %}
  {% block footer %}
  {% if showcase.footer_text %}<footer class="showcase-footer small secondary">{{ showcase.footer_text }}</footer>{% endif %}
  {% endblock %}
</main>
{% endblock %}
