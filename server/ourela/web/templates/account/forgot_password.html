{% extends "base.html" %}
{% from "macros.html" import field, headline, operator_contact %}
{% block title %}{{ _("Forgot your password?") }}{% endblock %}
{% block content %}
{{ headline(_("Forgot it?\nLet’s get you back in")) }}
{% if is_requested %}
<p class="notice success" role="status">{{ _("If that account has an email address, a link is on its way. It works once, for an hour.") }}</p>
{% elif can_send_mail %}
<form method="post" class="stack">
  {{ field(form.username, autocomplete="username", autocapitalize="none", spellcheck="false") }}
  <button class="button">{{ _("Email me a link") }}</button>
</form>
{% endif %}
{{ operator_contact(operator, _("No email address on your account? Ask {operator} for a new sign-in link.", operator=operator.name) if can_send_mail else _("Ask {operator} for a new sign-in link.", operator=operator.name)) }}
{% endblock %}
