{% extends "base.html" %}
{% from "macros.html" import brand, field, form_state, headline %}
{% block title %}Choose your password{% endblock %}
{% block content %}
{{ brand() }}
{{ headline("Hello, " ~ member.display_name.split()[0], "choose your password") }}
<form method="post" class="stack">
  {{ form_state(form) }}
  <div class="field">
    <label for="username">Your username</label>
    <input id="username" value="{{ member.username }}" autocomplete="username" readonly>
  </div>
  {{ field(form.password, autocomplete="new-password") }}
  {{ field(form.confirmation, autocomplete="new-password") }}
  <button class="button">Save password</button>
</form>
{% endblock %}
