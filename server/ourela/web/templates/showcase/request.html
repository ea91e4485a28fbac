{% extends "showcase/layout.html" %}
{% from "macros.html" import editor_status, editor_support, field, form_errors, headline, icon %}
{% block title %}{{ _("Request a quote from {atelier}", atelier=showcase.name) }}{% endblock %}
{% block content %}
{{ headline(_("Request a quote\nNo commitment")) }}
<form method="post" action="{{ path }}/request?form_id={{ form_id }}" class="stack" data-editor>
  {{ form_errors(form) }}
  {% if product_names %}{{ field(form.product_id) }}{% endif %}
  {% for product_id, name in product_names.items() %}
  <input type="hidden" name="product_name_{{ product_id }}" value="{{ name }}">
  {% endfor %}
  {{ field(form.message) }}
  {{ field(form.client_name) }}
  {{ field(form.client_contact) }}
  {{ editor_status() }}
  <button class="button">{{ icon("send") }}{{ _("Send request") }}</button>
</form>
{{ editor_support() }}
{% endblock %}
