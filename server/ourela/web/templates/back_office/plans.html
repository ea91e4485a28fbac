{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import create_button, empty_list, page_links, row, search_form, thumbnail %}
{% block title %}Plans{% endblock %}
{% block actions %}{{ create_button("/admin/plans/new", "New plan") }}{% endblock %}
{% block content %}
{{ search_form(page, "Search plans") }}
{% if plans["items"] %}
<div class="rows">
  {% for plan in plans["items"] %}
  {% set count = member_counts.get(plan.id, 0) %}
  {% call row(plan.name, plan.modules | map("title") | join(", ") or "No modules", thumbnail(none, "layers"), "/admin/plans/" ~ plan.id) %}
  <span class="badge">{{ count }} {{ "member" if count == 1 else "members" }}</span>
  {% endcall %}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "layers", "No plans here", "A plan decides which modules its members can use.") }}
{% endif %}
{{ page_links(page, plans) }}
{% endblock %}
