{% extends "back_office/layout.html" %}
{% set back_path = "/admin/members" %}
{% block title %}Sign-in {{ "link" if invitations | length == 1 else "links" }}{% endblock %}
{% block content %}
<p class="notice office-form">A link works once, for 7 days, and is shown only now. Whoever has it can set the password, so send it privately.</p>
{% for invitation in invitations %}
{% set member = invitation.member %}
<div class="card field office-form">
  <label for="link-{{ loop.index }}">Link for {{ member.display_name }} (@{{ member.username }})</label>
  <textarea id="link-{{ loop.index }}" rows="3" readonly>{{ invitation.link }}</textarea>
  <p class="small secondary">{{ "A link is also mailed to " ~ member.email ~ "." if member.email and can_send_mail else "Not mailed. Please hand it over yourself." }}</p>
  <div class="button-row"><button class="button compact secondary" data-copy="link-{{ loop.index }}">Copy link</button></div>
</div>
{% endfor %}
{% endblock %}
