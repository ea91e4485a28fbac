{% extends "back_office/layout.html" %}
{% set back_path = "/admin/members" %}
{% block title %}{{ ngettext("Sign-in link", "Sign-in links", invitations | length) }}{% endblock %}
{% block content %}
<p class="notice office-form">{{ _("A link works once, for 7 days, and is shown only now. Whoever has it can set the password, so send it privately.") }}</p>
{% for invitation in invitations %}
{% set member = invitation.member %}
<div class="card field office-form">
  <label for="link-{{ loop.index }}">{{ _("Link for {name} (@{username})", name=member.display_name, username=member.username) }}</label>
  <textarea id="link-{{ loop.index }}" rows="3" readonly>{{ invitation.link }}</textarea>
  <p class="small secondary">{{ _("A link is also mailed to {email}.", email=member.email) if member.email and can_send_mail else _("Not mailed. Please hand it over yourself.") }}</p>
  <div class="button-row"><button class="button compact secondary" data-copied-label="{{ _("Copied") }}" data-copy="link-{{ loop.index }}">{{ _("Copy link") }}</button></div>
</div>
{% endfor %}
{% endblock %}
