{% extends "showcase/layout.html" %}
{% from "macros.html" import empty_state %}
{% block header %}{% endblock %}
{% block content %}
<div class="centered">
  <div class="stack">
    {{ empty_state("scissors", _("This piece is no longer shown"), _("See what else {atelier} makes.", atelier=showcase.name), heading="h1") }}
    <a class="button" href="{{ path }}">{{ _("See the showcase") }}</a>
  </div>
</div>
{% endblock %}
