{% extends "base.html" %}
{% from "macros.html" import brand, checkbox, field, form_errors, headline %}
{% block title %}{{ _("Request data deletion") }}{% endblock %}
{% block content %}
{{ brand() }}
{{ headline(_("Delete your data\nand close your account")) }}
<p class="secondary inset">{{ _("Your account closes at once. After 7 days your supplies, products, quotes, orders, messages and files are erased for good. Until then, an administrator can undo it.") }}</p>
<form method="post" class="stack">
  {{ form_errors(form) }}
  {{ field(form.username, autocomplete="username", autocapitalize="none", spellcheck="false") }}
  {{ field(form.password, autocomplete="current-password") }}
  {{ checkbox(form.confirmation) }}
  <button class="button danger">{{ _("Request data deletion") }}</button>
</form>
{% endblock %}
