{% extends "back_office/form.html" %}
{% from "back_office/macros.html" import activity_rows, deletion_actions %}
{% from "macros.html" import form_state %}
{% block overline %}@{{ member.username }} · {{ _("Last seen {date}", date=format_date(member.last_seen_on)) if member.last_seen_on else _("Has never signed in") }}{% endblock %}
{% block before_form %}
{% if deletion %}
<section class="card stack office-form">
  <p><strong>{{ _("{name} asked for deletion.", name=member.display_name) }}</strong> {{ _("The data will be erased on {date}.", date=page.format_time(deletion.erases_at)) }}</p>
  {{ deletion_actions(deletion) }}
</section>
{% endif %}
{% endblock %}
{% block after_form %}
{% if not deletion %}
<form method="post" action="/admin/members/{{ member.id }}/link" class="card stack office-form">
  {{ form_state(link_form) }}
  <p><strong>{{ _("Can’t sign in?") }}</strong> {{ _("A new link lets {name} choose a password. Earlier links stop working.", name=member.display_name) }}</p>
  <div class="button-row"><button class="button secondary">{{ _("New sign-in link") }}</button></div>
</form>
{% endif %}
{% if activity["items"] %}
<h2 class="overline inset">{{ _("History") }}</h2>
<div class="office-form">{{ activity_rows(page, activity["items"]) }}</div>
{% endif %}
{% endblock %}
