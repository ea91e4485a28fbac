{% extends "showcase/layout.html" %}
{% from "macros.html" import empty_state %}
{% block title %}Request sent{% endblock %}
{% block header %}{% endblock %}
{% block content %}
<div class="centered">
  <div class="stack">
    {{ empty_state("check", "Request sent", atelier.name ~ " has your request, and will answer by the email or phone you gave.", heading="h1") }}
    <a class="button secondary" href="{{ path }}">Back to the showcase</a>
  </div>
</div>
{% endblock %}
