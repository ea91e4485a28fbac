{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import avatar, empty_list, filter_chip, page_links, row %}
{% set back_path = "/admin/news/" ~ report.id %}
{% block title %}{{ report.title }}{% endblock %}
{% block overline %}{{ _("Readers") }}{% endblock %}
{% block content %}
{% if report.starts_at %}
<nav class="chips" aria-label="{{ _("Readers") }}">
  {{ filter_chip(page, "going", none, _("All"), report.read_count) }}
  {{ filter_chip(page, "going", "true", _("Going"), report.going_count) }}
</nav>
{% endif %}
{% if readers.items %}
<div class="rows">
  {% for reader in readers.items %}
  {% call row(reader.display_name, page.format_time(reader.read_at), avatar(reader.display_name), "/admin/members/" ~ reader.id) %}
  {% if reader.is_going %}<span class="badge success">{{ _("Going") }}</span>{% endif %}
  {% endcall %}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "users", _("Nobody yet"), _("Members show here as they respond.")) }}
{% endif %}
{{ page_links(page, readers) }}
{% endblock %}
