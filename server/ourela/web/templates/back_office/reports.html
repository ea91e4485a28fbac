{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import avatar, empty_list, page_links, search_form %}
{% block title %}{{ _("Reports") }}{% endblock %}
{% block overline %}{{ ngettext("{count} open", "{count} open", report_count) }}{% endblock %}
{% block content %}
{{ search_form(page, _("Search by member or message")) }}
{% for report in reports.items %}
{% set path = "/admin/reports/" ~ report.id %}
<article class="card stack">
  <div class="media-row report-heading">
    {{ avatar(report.reported_member.display_name) }}
    <span class="row-text">
      <a href="/admin/members/{{ report.reported_member.id }}">{{ report.reported_member.display_name }}</a>
      <span class="small secondary">{{ [_("Reported by {name}", name=report.reporter.display_name), report.channel_name, page.format_time(report.created_at)] | select | join(" · ") }}</span>
    </span>
    <span class="badge warning">{{ {"spam": _("Spam"), "harassment": _("Harassment"), "inappropriate": _("Inappropriate"), "other": _("Other")}[report.reason] }}</span>
  </div>
  {% if report.message_text %}<blockquote class="quoted-text">{{ report.message_text }}</blockquote>{% endif %}
  {% if report.attachment %}<p><a href="{{ report.attachment.url }}">{{ report.attachment.name }}</a></p>{% endif %}
  {% if report.note %}<p class="secondary">{{ _("Note: {note}", note=report.note) }}</p>{% endif %}
  {% if report.action_taken == "remove" %}<p class="secondary">{{ _("The message was removed.") }}</p>{% endif %}
  {% if report.muted_until %}<p class="secondary">{{ _("Muted until {date}. A new mute replaces this one.", date=page.format_time(report.muted_until)) }}</p>{% endif %}
  <form method="post" class="button-row">
    {% if report.message_id and report.action_taken != "remove" %}<a class="button compact danger" href="{{ path }}/remove">{{ _("Remove message") }}</a>{% endif %}
    {% for duration, label in [("hour", _("Mute for an hour")), ("day", _("Mute for a day")), ("week", _("Mute for a week"))] %}
    <button class="button compact secondary" formaction="{{ path }}/mute?duration={{ duration }}">{{ label }}</button>
    {% endfor %}
    <button class="button compact secondary" formaction="{{ path }}/dismiss">{{ _("Close report") if report.action_taken else _("Dismiss") }}</button>
  </form>
</article>
{% else %}
{{ empty_list(page, "flag", _("Nothing to review"), _("Reports from members wait here, oldest first.")) }}
{% endfor %}
{{ page_links(page, reports) }}
{% endblock %}
