{% extends "base.html" %}
{% from "macros.html" import empty_state %}
{% block title %}{{ _("Your password is set") }}{% endblock %}
{% block content %}
<div class="centered stack">
  {{ empty_state("check", self.title(), _("Open the Ourela app and sign in as {username}.", username=member.username), heading="h1") }}
  {% for store_name, url in store_links %}
  <a class="button secondary" href="{{ url }}" rel="noreferrer">{{ _("Get the app: {store}", store=store_name) }}</a>
  {% endfor %}
</div>
{% endblock %}
