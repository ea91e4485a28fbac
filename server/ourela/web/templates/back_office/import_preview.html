{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import row, statistic %}
{% set back_path = "/admin/members/import/" ~ job.id ~ "?" ~ page.request.url.query %}
{% set headings = {"unconfirmed": _("To confirm"), "refused": _("Refused"), "updated": _("To update"), "new": _("To invite"), "unchanged": _("Unchanged")} %}

{% macro describe_values(values) -%}
{{ [plan_names.get(values.plan_id), values.paid_until and _("until {date}", date=format_date(values.paid_until))] | select | join(" · ") }}
{%- endmacro %}

{% block title %}{{ _("Preview") }}{% endblock %}
{% block overline %}{{ job.file_name }}{% endblock %}
{% block content %}
<div class="figures">
  {{ statistic(headings.new, counts["new"], _("Each gets a mail") if can_send_mail else _("Mail is not set up")) }}
  {{ statistic(headings["updated"], counts["updated"], _("Known by their email")) }}
  {{ statistic(headings.refused, counts["refused"], _("These are left out")) }}
</div>
<form method="post" class="stack">
  {% for status, rows in rows_by_status.items() if rows %}
  <h2 class="overline inset">{{ headings[status] }} · {{ format_number(counts[status]) }}</h2>
  {% if status == "unconfirmed" %}
  <p class="notice">{{ _("Two members share each of these addresses, or a member set it herself. Choose whom to update.") }}</p>
  {% endif %}
  <div class="rows">
    {% for item in rows %}
    {% if status == "refused" %}
    {{ row(item.label, _("Row {row}", row=item.number) ~ ": " ~ item.reason) }}
    {% else %}
    {% call row(item.label, [item.person.email, describe_values(item.person)] | select | join(" · ")) %}
    {% if status == "unconfirmed" %}
    <div class="field row-choice">
      <select name="row-{{ item.number }}" aria-label="{{ _("Member for {name}", name=item.label) }}">
        <option value="">{{ _("Leave out") }}</option>
        {% for member in item.matches %}<option value="{{ member.id }}">@{{ member.username }} · {{ member.display_name }}</option>{% endfor %}
      </select>
    </div>
    {% elif status == "updated" %}
    <span class="small secondary">{{ _("Was {name}, {values}", name=item.matches[0].display_name, values=describe_values(item.matches[0]) | striptags) }}</span>
    {% endif %}
    {% endcall %}
    {% endif %}
    {% endfor %}
    {% if counts[status] > rows | length %}{{ row(_("{count} more", count=counts[status] - rows | length)) }}{% endif %}
  </div>
  {% endfor %}
  {% if counts["new"] or counts["updated"] or counts["unconfirmed"] %}
  <div class="action-bar">
    <strong>{{ _("Nothing is saved yet.") }}</strong>
    <button class="button compact">{{ _("Import") }}</button>
  </div>
  {% endif %}
</form>
{% endblock %}
