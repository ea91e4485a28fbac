{% extends "back_office/form.html" %}
{% from "macros.html" import icon %}
{% block overline %}{{ _("Showcase") }}{% endblock %}
{% block actions %}
{% if showcase.is_published %}<a class="button secondary compact" href="/s/{{ showcase.slug }}">{{ icon("eye") }}{{ _("View") }}</a>{% endif %}
{% endblock %}
