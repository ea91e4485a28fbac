{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import create_button, empty_list, page_links, row, search_form, thumbnail %}
{% block title %}{{ _("Plans") }}{% endblock %}
{% block actions %}{{ create_button("/admin/plans/new", _("New plan")) }}{% endblock %}
{% block content %}
{{ search_form(page, _("Search plans")) }}
{% if plans["items"] %}
<div class="rows">
  {% for plan in plans["items"] %}
  {% set count = member_counts.get(plan.id, 0) %}
  {% call row(plan.name, module_names.items() | selectattr(0, "in", plan.modules) | map("last") | join(", ") or _("No modules"), thumbnail(none, "layers"), "/admin/plans/" ~ plan.id) %}
  <span class="badge">{{ ngettext("{count} member", "{count} members", count) }}</span>
  {% endcall %}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "layers", _("No plans here"), _("A plan decides which modules its members can use.")) }}
{% endif %}
{{ page_links(page, plans) }}
{% endblock %}
