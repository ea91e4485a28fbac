{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import avatar, create_button, empty_list, page_links, row, search_form %}
{% block title %}{{ _("Members") }}{% endblock %}
{% block overline %}{{ ngettext("{count} active", "{count} active", counts.active) }}{% endblock %}
{% block actions %}{{ create_button("/admin/members/invite", _("Invite member")) }}{% endblock %}
{% block content %}
{{ search_form(page, _("Search members"), status) }}
{% set url = page.request.url.remove_query_params(["cursor", "notice", "status"]) %}
<nav class="chips" aria-label="{{ _("Status") }}">
  <a href="?{{ url.query }}"{% if not status %} aria-current="true"{% endif %}>{{ _("All") }} <span>{{ counts.values() | sum }}</span></a>
  {% for name, count in counts.items() %}
  <a href="?{{ url.include_query_params(status=name).query }}"{% if name == status %} aria-current="true"{% endif %}>{{ status_names[name] }} <span>{{ count }}</span></a>
  {% endfor %}
</nav>
{% if members["items"] %}
<div class="rows">
  <div class="row row-heading small secondary" aria-hidden="true"><span class="row-text">{{ _("Member") }}</span><span class="row-cell">{{ _("Plan") }}</span><span class="row-cell">{{ _("Status") }}</span></div>
  {% for member in members["items"] %}
  {% set subtitle = ["@" ~ member.username, member.role != "member" and role_names[member.role], not member.has_password and _("Invited")] | select | join(" · ") %}
  {% call row(member.display_name, subtitle, avatar(member.display_name), "/admin/members/" ~ member.id) %}
  <span class="row-cell wide-only">{{ member.plan_name }}</span>
  <span class="row-cell"><span class="badge {{ {'active': 'success', 'suspended': 'danger'}.get(member.account_status, '') }}">{{ status_names[member.account_status] }}</span></span>
  {% endcall %}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "users", _("No members here"), _("Nobody has this status.")) }}
{% endif %}
{{ page_links(page, members) }}
{% endblock %}
