{% extends "back_office/form.html" %}
{% from "back_office/macros.html" import activity_rows, deletion_actions %}
{% from "macros.html" import form_state %}
{% block overline %}@{{ member.username }}{% endblock %}
{% block before_form %}
{% if deletion %}
<section class="card stack office-form">
  <p><strong>{{ member.display_name }} asked for deletion.</strong> The data will be erased on {{ page.format_time(deletion.erases_at) }}.</p>
  {{ deletion_actions(deletion) }}
</section>
{% endif %}
{% endblock %}
{% block after_form %}
{% if not deletion %}
<form method="post" action="/admin/members/{{ member.id }}/link" class="card stack office-form">
  {{ form_state(link_form) }}
  <p><strong>Can’t sign in?</strong> A new link lets {{ member.display_name }} choose a password. Earlier links stop working.</p>
  <div class="button-row"><button class="button secondary">New sign-in link</button></div>
</form>
{% endif %}
{% if activity["items"] %}
<h2 class="overline inset">History</h2>
<div class="office-form">{{ activity_rows(page, activity["items"]) }}</div>
{% endif %}
{% endblock %}
