{% extends "showcase/layout.html" %}
{% from "macros.html" import empty_state %}
{% block title %}{{ _("Request sent") }}{% endblock %}
{% block header %}{% endblock %}
{% block content %}
<div class="centered">
  <div class="stack">
    {{ empty_state("check", _("Request sent"), _("{atelier} has your request, and will answer by the email or phone you gave.", atelier=showcase.name), heading="h1") }}
    <a class="button secondary" href="{{ path }}">{{ _("Back to the showcase") }}</a>
  </div>
</div>
{% endblock %}
