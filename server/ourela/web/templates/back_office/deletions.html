{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import avatar, deletion_actions, empty_list, page_links, row, search_form %}
{% block title %}{{ _("Deletions") }}{% endblock %}
{% block content %}
{{ search_form(page, _("Search by member")) }}
{% if requests["items"] %}
<div class="rows">
  {% for request in requests["items"] %}
  {% if request.status == "pending" %}
  {% call row(request.display_name, "@" ~ request.username ~ " · " ~ _("erased after {date}", date=page.format_time(request.erases_at)), avatar(request.display_name)) %}
  {{ deletion_actions(request) }}
  {% endcall %}
  {% else %}
  {% call row(request.display_name, _("Requested {date}", date=page.format_time(request.created_at)), avatar(request.display_name)) %}<span class="badge">{{ _("Erased") }}</span>{% endcall %}
  {% endif %}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "trash", _("No deletion requests"), _("A member’s data is erased 7 days after they ask. Until then you can cancel it here.")) }}
{% endif %}
{{ page_links(page, requests) }}
{% endblock %}
