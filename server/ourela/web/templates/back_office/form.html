{% extends "back_office/layout.html" %}
{% from "macros.html" import checkbox, editor_status, editor_support, field, form_errors, form_state, newer_values %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
{% block before_form %}{% endblock %}
{% set has_file = form | selectattr("type", "in", ("FileField", "MultipleFileField")) | list %}
<form method="post" class="card stack office-form" data-editor{% if has_file %} enctype="multipart/form-data"{% endif %}>
  {{ form_state(form) }}
  {{ form_errors(form) }}
  {% if image_url | default(none) %}<img class="form-image" src="{{ image_url }}/thumbnail" alt="{{ _("The current image") }}">{% endif %}
  {% block fields %}
  {% for form_field in form %}
  {% if form_field.type == "SelectMultipleField" %}
  <fieldset class="field">
    <legend>{{ form_field.label.text }}</legend>
    <div class="checkbox-grid">
      {% for choice in form_field.iter_choices() %}
      <label class="checkbox"><input type="checkbox" name="{{ form_field.name }}" value="{{ choice.value }}"{% if choice.selected %} checked{% endif %}>{{ choice.label }}</label>
      {% endfor %}
    </div>
    <p class="small secondary">{{ form_field.errors | join(" ") or form_field.description }}</p>
  </fieldset>
  {% elif form_field.type == "BooleanField" %}
  {{ checkbox(form_field) }}
  {% else %}
  {{ field(form_field) }}
  {% endif %}
  {% endfor %}
  {% endblock %}
  {{ newer_values(form) }}
  {{ editor_status() }}
  <div class="button-row">
    <button class="button">{{ submit_label | default(_("Save")) }}</button>
    {% if delete_path | default(none) %}<a class="button danger" href="{{ delete_path }}">{{ _("Delete") }}</a>{% endif %}
  </div>
</form>
{{ editor_support() }}
{% block after_form %}{% endblock %}
{% endblock %}
