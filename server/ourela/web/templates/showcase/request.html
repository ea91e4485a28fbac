{% extends "showcase/layout.html" %}
{% from "macros.html" import editor_status, editor_support, field, form_errors, headline, icon %}
{% block title %}{{ _("Request a quote from {atelier}", atelier=atelier.name) }}{% endblock %}
{% block content %}
{{ headline(_("Request a quote\nNo commitment")) }}
<form method="post" action="{{ path }}/request?form_id={{ form_id }}" class="stack" data-editor>
  {{ form_errors(form) }}
  {% if products %}{{ field(form.product_id) }}{% endif %}
  {{ field(form.message) }}
  {{ field(form.client_name) }}
  {{ field(form.client_contact) }}
  {{ editor_status() }}
  <button class="button">{{ icon("send") }}{{ _("Send request") }}</button>
</form>
{{ editor_support() }}
{% endblock %}
