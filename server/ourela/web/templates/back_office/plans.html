{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import create_button, row, thumbnail %}
{% block title %}Plans{% endblock %}
{% block actions %}{{ create_button("/admin/plans/new", "New plan") }}{% endblock %}
{% block content %}
<div class="rows">
  {% for plan in plans %}
  {% set count = member_counts.get(plan.id, 0) %}
  {% call row(plan.name, plan.modules | map("title") | join(", ") or "No modules", thumbnail(none, "layers"), "/admin/plans/" ~ plan.id) %}
  <span class="badge">{{ count }} {{ "member" if count == 1 else "members" }}</span>
  {% endcall %}
  {% endfor %}
</div>
{% endblock %}
