{% extends "back_office/layout.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<form method="post" class="card stack office-form">
  <p>{{ message }}</p>
  <div class="button-row">
    {% if action_label is defined %}<button class="button danger">{{ action_label }}</button>{% endif %}
    <a class="button secondary" href="{{ back_path }}">{{ _("Cancel") if action_label is defined else _("Go back") }}</a>
  </div>
</form>
{% endblock %}
