{% extends "back_office/form.html" %}
{% from "macros.html" import icon %}
{% block overline %}Showcase{% endblock %}
{% block actions %}
{% if showcase.is_published %}<a class="button secondary compact" href="/s/{{ showcase.slug }}">{{ icon("eye") }}View</a>{% endif %}
{% endblock %}
