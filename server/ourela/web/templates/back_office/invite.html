{% extends "back_office/form.html" %}
{% block before_form %}
<nav class="chips" aria-label="{{ _("How many") }}">
  <a href="/admin/members/invite"{% if "people" not in form %} aria-current="true"{% endif %}>{{ _("One person") }}</a>
  <a href="/admin/members/invite-list"{% if "people" in form %} aria-current="true"{% endif %}>{{ _("Paste a list") }}</a>
</nav>
{% endblock %}
