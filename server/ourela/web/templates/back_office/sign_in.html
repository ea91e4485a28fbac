{% extends "base.html" %}
{% from "macros.html" import brand, field, form_errors, headline %}
{% block title %}{{ _("Back office") }}{% endblock %}
{% block body %}
<main class="page office-sign-in">
  {{ brand() }}
  {{ headline(_("Back office\nfor administrators")) }}
  <form method="post" class="stack">
    {{ form_errors(form) }}
    {{ field(form.username, autocomplete="username", autocapitalize="none", spellcheck="false") }}
    {{ field(form.password, autocomplete="current-password") }}
    <button class="button">{{ _("Sign in") }}</button>
  </form>
  <p class="link-row"><a href="/forgot-password">{{ _("Forgot your password?") }}</a></p>
</main>
{% endblock %}
