{% extends "base.html" %}
{% from "macros.html" import brand, field, form_state, headline %}
{% block title %}{{ _("Choose your password") }}{% endblock %}
{% block content %}
{{ brand() }}
{{ headline(_("Hello, {name}\nchoose your password", name=member.display_name.split()[0])) }}
<form method="post" class="stack">
  {{ form_state(form) }}
  <div class="field">
    <label for="username">{{ _("Your username") }}</label>
    <input id="username" value="{{ member.username }}" autocomplete="username" readonly>
  </div>
  {{ field(form.password, autocomplete="new-password") }}
  {{ field(form.confirmation, autocomplete="new-password") }}
  <button class="button">{{ _("Save password") }}</button>
</form>
{% endblock %}
