{% extends "back_office/layout.html" %}
{% from "macros.html" import field, form_state %}
{% block title %}{{ title }}{% endblock %}
{% block overline %}{{ _("Members") }}{% endblock %}
{% block content %}
<form method="post" class="card stack office-form">
  {{ form_state(form) }}
  <p>{{ explanation }} {{ _("Administrators are left out.") }}</p>
  {% for form_field in form if member_count %}{{ field(form_field) }}{% endfor %}
  <div class="button-row">
    {% if member_count %}<button class="button{{ ' danger' if action == 'deactivate' }}">{{ _("Confirm") }}</button>{% endif %}
    <a class="button secondary" href="{{ back_path }}">{{ _("Go back") }}</a>
  </div>
</form>
{% endblock %}
