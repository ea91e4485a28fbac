{% extends "back_office/form.html" %}
{% from "back_office/macros.html" import activity_rows %}
{% block overline %}@{{ member.username }}{% endblock %}
{% block after_form %}
<form method="post" action="/admin/members/{{ member.id }}/link" class="card stack office-form">
  <p><strong>Can’t sign in?</strong> A new link lets {{ member.display_name }} choose a password. Earlier links stop working.</p>
  <div class="button-row"><button class="button secondary">New sign-in link</button></div>
</form>
{% if activity["items"] %}
<h2 class="overline inset">History</h2>
<div class="office-form">{{ activity_rows(page, activity["items"]) }}</div>
{% endif %}
{% endblock %}
