{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import avatar, empty_list, page_links, search_form %}
{% block title %}Reports{% endblock %}
{% block overline %}{{ report_count }} open{% endblock %}
{% block content %}
{{ search_form(page, "Search by member or message") }}
{% for report in reports.items %}
{% set path = "/admin/reports/" ~ report.id %}
<article class="card stack">
  <div class="media-row">
    {{ avatar(report.reported_member.display_name) }}
    <span class="row-text">
      <a href="/admin/members/{{ report.reported_member.id }}">{{ report.reported_member.display_name }}</a>
      <span class="small secondary">Reported by {{ [report.reporter.display_name, report.channel_name, page.format_time(report.created_at)] | select | join(" · ") }}</span>
    </span>
    <span class="badge warning">{{ report.reason | title }}</span>
  </div>
  {% if report.message_text %}<blockquote class="quoted-text">{{ report.message_text }}</blockquote>{% endif %}
  {% if report.attachment %}<p><a href="{{ report.attachment.url }}">{{ report.attachment.name }}</a></p>{% endif %}
  {% if report.note %}<p class="secondary">Note: {{ report.note }}</p>{% endif %}
  {% if report.action_taken == "remove" %}<p class="secondary">The message was removed.</p>{% endif %}
  {% if report.muted_until %}<p class="secondary">Muted until {{ page.format_time(report.muted_until) }}. A new mute replaces this one.</p>{% endif %}
  <form method="post" class="button-row">
    {% if report.message_id and report.action_taken != "remove" %}<a class="button compact danger" href="{{ path }}/remove">Remove message</a>{% endif %}
    {% for duration, label in [("hour", "an hour"), ("day", "a day"), ("week", "a week")] %}
    <button class="button compact secondary" formaction="{{ path }}/mute?duration={{ duration }}">Mute for {{ label }}</button>
    {% endfor %}
    <button class="button compact secondary" formaction="{{ path }}/dismiss">{{ "Close report" if report.action_taken else "Dismiss" }}</button>
  </form>
</article>
{% else %}
{{ empty_list(page, "flag", "Nothing to review", "Reports from members wait here, oldest first.") }}
{% endfor %}
{{ page_links(page, reports) }}
{% endblock %}
