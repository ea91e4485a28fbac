{% extends "back_office/layout.html" %}
{% from "macros.html" import icon %}
{% from "back_office/macros.html" import row %}
{% block title %}Overview{% endblock %}
{% block overline %}{{ operator.name }}{% endblock %}
{% block content %}
<div class="figures">
  <a class="card inverse" href="/admin/members"><span class="overline">Active members</span><span class="amount">{{ member_counts.active }}</span></a>
  <a class="card" href="/admin/reports"><span class="overline">Open reports</span><span class="amount">{{ report_count }}</span></a>
  <a class="card" href="/admin/deletions"><span class="overline">Deletions</span><span class="amount">{{ deletion_count }}</span></a>
</div>
{% set steps = [
  (operator.contact_email or operator.contact_phone, "Publish your contact", "Members and the app stores need a way to reach you.", "/admin/settings"),
  (operator.rules, "Write the community rules", "Until you do, members accept the standard ones.", "/admin/settings"),
  (has_plan, "Create a plan", "It decides which modules a member has.", "/admin/plans"),
  (has_channel, "Open a channel", "Every member with Community joins it.", "/admin/channels"),
  (can_send_mail, "Set up mail", "Set SMTP_HOST on the server, for invitations and password links.", none),
] %}
<h2 class="overline inset">Set-up · {{ steps | selectattr(0) | list | length }} of {{ steps | length }} done</h2>
<div class="rows">
  {% for is_done, title, hint, path in steps %}
  {% call row(title, hint, href=path) %}<span class="badge {{ 'success' if is_done else 'warning' }}">{{ "Done" if is_done else "To do" }}</span>{% if not path %}<span class="icon wide-only"></span>{% endif %}{% endcall %}
  {% endfor %}
</div>
{% set mail_names = {"password_reset": "Password link", "deletion_notice": "Deletion notice", "invitation": "Invitation", "unread_notifications": "Unread notifications"} %}
<h2 class="overline inset">Failed mail</h2>
<div class="rows">
  {% for mail in failed_mail %}
  {% call row(mail_names[mail.kind] ~ " · " ~ mail.email, page.format_time(mail.created_at) ~ " · " ~ mail.last_error) %}
  <span class="badge {{ 'warning' if mail.next_attempt_at else 'danger' }}">{{ "Retrying" if mail.next_attempt_at else "Gave up" }}</span>
  {% endcall %}
  {% else %}
  {{ row("No mail has failed", leading=icon("circle-check")) }}
  {% endfor %}
</div>
{% if failed_mail %}
<form method="post" action="/admin/mail/retry"><button class="button secondary compact">Try again now</button></form>
{% endif %}
{% endblock %}
