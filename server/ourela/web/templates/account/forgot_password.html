{% extends "base.html" %}
{% from "macros.html" import field, headline, operator_contact %}
{% block title %}Forgot your password?{% endblock %}
{% block content %}
{{ headline("Forgot it?", "Let’s get you back in") }}
{% if is_requested %}
<p class="notice success" role="status">If that account has an email address, a link is on its way. It works once, for an hour.</p>
{% elif can_send_mail %}
<form method="post" class="stack">
  {{ field(form.username, autocomplete="username", autocapitalize="none", spellcheck="false") }}
  <button class="button">Email me a link</button>
</form>
{% endif %}
{{ operator_contact(operator, ("No email address on your account? " if can_send_mail else "") ~ "Ask " ~ operator.name ~ " for a new sign-in link.") }}
{% endblock %}
