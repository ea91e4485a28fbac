{% extends "back_office/layout.html" %}
{% from "macros.html" import icon %}
{% from "back_office/macros.html" import row %}
{% macro weekly_chart(title, counts) -%}
{% set values = counts.values() | list %}
<div class="card statistic weekly-chart">
  <span class="small secondary">{{ title }}</span>
  <span class="amount">{{ format_number(values[-1]) }}</span>
  <svg viewBox="0 0 237 64" role="img" aria-label="{{ title }}: {{ values | join(", ") }}">
    {% for week, count in counts.items() %}
    {% set height = 3 + 61 * count // ((values | max) or 1) %}
    <rect x="{{ loop.index0 * 20 }}" y="{{ 64 - height }}" width="17" height="{{ height }}" rx="3"><title>{{ format_date(week) }}: {{ format_number(count) }}</title></rect>
    {% endfor %}
  </svg>
</div>
{%- endmacro %}
{% block title %}{{ _("Overview") }}{% endblock %}
{% block overline %}{{ operator.name }}{% endblock %}
{% block content %}
{% set tasks = [
  (report_count, "flag", _("Open reports"), "/admin/reports"),
  (deletion_count, "trash", _("Deletions"), "/admin/deletions"),
  (member_counts.ending_soon, "clock", _("Ending in 14 days"), "/admin/members?status=ending_soon"),
  (member_counts.never_signed_in, "mail", _("Never signed in"), "/admin/members?status=never_signed_in"),
  (failed_mail | length, "triangle-alert", _("Failed mail"), "#failed-mail"),
] | selectattr(0) | list %}
<h2 class="overline inset">{{ _("Needs you today") }}</h2>
<div class="rows">
  {% for count, icon_name, title, path in tasks %}
  {% call row(title, leading=icon(icon_name), href=path) %}<span class="badge warning">{{ format_number(count) }}</span>{% endcall %}
  {% else %}
  {{ row(_("Nothing is waiting"), leading=icon("circle-check")) }}
  {% endfor %}
</div>
<h2 class="overline inset">{{ _("This week, and the 11 before") }}</h2>
<div class="figures">
  {{ weekly_chart(_("Active members"), active_weeks) }}
  {{ weekly_chart(_("Messages"), message_weeks) }}
  {{ weekly_chart(_("Finished lessons"), lesson_weeks) }}
</div>
{% set steps = [
  (operator.list_store_links(), _("Add the app’s store links"), _("Invited members then know where to get it."), "/admin/settings"),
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
{% set mail_names = {"password_reset": _("Password link"), "deletion_notice": _("Deletion notice"), "invitation": _("Invitation"), "lapse_notice": _("Membership ended"), "renewal_reminder": _("Renewal reminder"), "unread_notifications": _("Unread notifications")} %}
<h2 id="failed-mail" class="overline inset">{{ _("Failed mail") }}</h2>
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
