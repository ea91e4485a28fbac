{% extends "back_office/layout.html" %}
{% from "macros.html" import icon %}
{% from "back_office/macros.html" import row %}
{% block title %}{{ _("Overview") }}{% endblock %}
{% block overline %}{{ operator.name }}{% endblock %}
{% block content %}
<div class="figures">
  <a class="card inverse" href="/admin/members"><span class="overline">{{ _("Active members") }}</span><span class="amount">{{ member_counts.active }}</span></a>
  <a class="card" href="/admin/reports"><span class="overline">{{ _("Open reports") }}</span><span class="amount">{{ report_count }}</span></a>
  <a class="card" href="/admin/deletions"><span class="overline">{{ _("Deletions") }}</span><span class="amount">{{ deletion_count }}</span></a>
</div>
{% set steps = [
  (operator.contact_email or operator.contact_phone, _("Publish your contact"), _("Members and the app stores need a way to reach you."), "/admin/settings"),
  (operator.rules, _("Write the community rules"), _("Until you do, members accept the standard ones."), "/admin/settings"),
  (has_plan, _("Create a plan"), _("It decides which modules a member has."), "/admin/plans"),
  (has_channel, _("Open a channel"), _("Every member with Community joins it."), "/admin/channels"),
  (can_send_mail, _("Set up mail"), _("Set SMTP_HOST on the server, for invitations and password links."), none),
] %}
<h2 class="overline inset">{{ _("Set-up · {done} of {total} done", done=steps | selectattr(0) | list | length, total=steps | length) }}</h2>
<div class="rows">
  {% for is_done, title, hint, path in steps %}
  {% call row(title, hint, href=path) %}<span class="badge {{ 'success' if is_done else 'warning' }}">{{ _("Done") if is_done else _("To do") }}</span>{% if not path %}<span class="icon wide-only"></span>{% endif %}{% endcall %}
  {% endfor %}
</div>
{% set mail_names = {"password_reset": _("Password link"), "deletion_notice": _("Deletion notice"), "invitation": _("Invitation"), "unread_notifications": _("Unread notifications")} %}
<h2 class="overline inset">{{ _("Failed mail") }}</h2>
<div class="rows">
  {% for mail in failed_mail %}
  {% call row(mail_names[mail.kind] ~ " · " ~ mail.email, page.format_time(mail.created_at) ~ " · " ~ mail.last_error) %}
  <span class="badge {{ 'warning' if mail.next_attempt_at else 'danger' }}">{{ _("Retrying") if mail.next_attempt_at else _("Gave up") }}</span>
  {% endcall %}
  {% else %}
  {{ row(_("No mail has failed"), leading=icon("circle-check")) }}
  {% endfor %}
</div>
{% if failed_mail %}
<form method="post" action="/admin/mail/retry"><button class="button secondary compact">{{ _("Try again now") }}</button></form>
{% endif %}
{% endblock %}
