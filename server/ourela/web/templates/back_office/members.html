{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import avatar, create_button, empty_list, filter_chip, kept_parameters, page_links, search_form, statistic %}
{% set segment_names = {
  none: _("All"), "active": status_names.active, "ending_soon": _("Ending soon"), "never_signed_in": _("Never signed in"),
  "quiet": _("Quiet"), "inactive": status_names.inactive, "suspended": status_names.suspended,
} %}

{% macro status_badge(member) -%}
{% set day_count = (member.paid_until - member_filter.today).days if member.paid_until and member.role != "admin" else none %}
{% if member.account_status != "active" %}
<span class="badge{{ ' danger' if member.account_status == 'suspended' }}">{{ _("Lapsed") if member.has_lapsed else status_names[member.account_status] }}</span>
{% elif day_count is not none and day_count <= 7 %}
<span class="badge warning">{{ _("In grace period") if day_count < 0 else _("Ends today") if day_count == 0 else ngettext("Ends in {count} day", "Ends in {count} days", day_count) }}</span>
{% elif not member.last_seen_on %}
<span class="badge info">{{ _("Invited") }}</span>
{% else %}
<span class="badge success">{{ status_names.active }}</span>
{% endif %}
{%- endmacro %}

{% macro last_seen(day) -%}
{% set age = (member_filter.today - day).days if day else none %}
{{ _("Never") if age is none else _("Today") if age <= 0 else _("Yesterday") if age == 1 else format_date(day) }}
{%- endmacro %}

{% block title %}{{ _("Members") }}{% endblock %}
{% block overline %}{{ ngettext("{count} member", "{count} members", totals[none]) }}{% endblock %}
{% block actions %}
<nav class="button-row" aria-label="{{ _("Members") }}">
<a class="button compact secondary" href="/admin/members/export?{{ page.request.url.query }}" download>{{ _("Export") }}</a>
<a class="button compact secondary" href="/admin/members/import">{{ _("Import") }}</a>
{{ create_button("/admin/members/invite", _("Invite member")) }}
</nav>
{% endblock %}
{% block content %}
<div class="figures wide-only">
  {{ statistic(_("Seen this week"), weekly_counts[-1], _("{count} last week", count=weekly_counts[-2])) }}
  {{ statistic(_("Never signed in"), totals.never_signed_in, _("You can invite them again")) }}
  {{ statistic(_("Ending in 14 days"), totals.ending_soon, _("Each gets a reminder")) }}
  {{ statistic(_("Quiet for 30 days"), totals.quiet, _("{percentage}% of members", percentage=(100 * totals.quiet / totals[none]) | round | int)) }}
</div>
{{ search_form(page, _("Search members"), ["status", "plan"]) }}
<nav class="chips" aria-label="{{ _("Status") }}">
  {% for segment, count in counts.items() if count or segment in (none, member_filter.segment) %}
  {{ filter_chip(page, "status", segment, segment_names[segment], count) }}
  {% endfor %}
</nav>
{% if plans | length > 1 %}
<nav class="chips" aria-label="{{ _("Plan") }}">
  {{ filter_chip(page, "plan", none, _("All plans")) }}
  {% for plan in plans %}{{ filter_chip(page, "plan", plan.id, plan.name, plan_counts.get(plan.id, 0)) }}{% endfor %}
</nav>
{% endif %}
{% if members["items"] %}
{% set match_count = counts[member_filter.segment] %}
<form class="stack member-list" data-selection>
  {{ kept_parameters(page, ["q", "status", "plan"]) }}
  <div class="rows">
    <div class="row row-heading small secondary">
      <label class="checkbox"><input type="checkbox" data-select-page aria-label="{{ _("Select this page") }}"></label>
      <span class="row-text">{{ _("Member") }}</span>
      {% for heading in [_("Plan"), _("Paid until"), _("Last seen"), _("Status")] %}<span class="row-cell">{{ heading }}</span>{% endfor %}
    </div>
    {% for member in members["items"] %}
    <div class="row">
      <label class="checkbox"><input type="checkbox" name="id" value="{{ member.id }}" aria-label="{{ _("Select {name}", name=member.display_name) }}"></label>
      <span class="wide-only">{{ avatar(member.display_name) }}</span>
      <a class="row-text" href="/admin/members/{{ member.id }}">
        <strong>{{ member.display_name }}</strong>
        <span class="small secondary one-line">{{ [member.email or "@" ~ member.username, member.role != "member" and role_names[member.role]] | select | join(" · ") }}</span>
      </a>
      <span class="row-cell wide-only">{{ member.plan_name }}</span>
      <span class="row-cell wide-only">{{ format_date(member.paid_until) if member.paid_until else "–" }}</span>
      <span class="row-cell wide-only">{{ last_seen(member.last_seen_on) }}</span>
      <span class="row-cell">{{ status_badge(member) }}</span>
    </div>
    {% endfor %}
  </div>
  <div class="selection-bar">
    <strong role="status" data-label="{{ _("Selected: {count}", count="%count%") }}"></strong>
    <label class="checkbox"><input type="checkbox" name="all" value="true" data-count="{{ format_number(match_count) }}">{{ _("Select all {count}", count=match_count) }}</label>
    <div class="button-row">
      {% for action, label in [("change-plan", _("Change plan")), ("resend-invitation", _("Resend invitation")), ("deactivate", _("Deactivate")), ("extend", _("Extend"))] %}
      <button class="button compact{{ ' on-inverse' if not loop.last }}" formaction="/admin/members/actions/{{ action }}">{{ label }}</button>
      {% endfor %}
    </div>
  </div>
</form>
<script type="module" src="/static/selection.js"></script>
{% else %}
{{ empty_list(page, "users", _("No members here"), _("Nobody matches this filter.")) }}
{% endif %}
{{ page_links(page, members) }}
{% endblock %}
