{% extends "base.html" %}
{% from "macros.html" import empty_state %}
{% block title %}{{ _("Stop notification mails?") }}{% endblock %}
{% block content %}
<form method="post" class="centered stack">
  {{ empty_state("mail", self.title(), _("You will still get password links and notices about your membership."), heading="h1") }}
  <button class="button">{{ _("Stop these mails") }}</button>
</form>
{% endblock %}
