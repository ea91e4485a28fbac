{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import create_button, empty_list, page_links, row, search_form, thumbnail %}
{% block title %}{{ _("Channels") }}{% endblock %}
{% block actions %}{{ create_button("/admin/channels/new", _("New channel")) }}{% endblock %}
{% block content %}
{{ search_form(page, _("Search channels")) }}
{% if channels["items"] %}
<div class="rows">
  {% for channel in channels["items"] %}
  {% set details = [channel.plan_ids and _("Limited by plan"), channel.is_read_only and _("Read-only"), channel.description] %}
  {{ row(channel.name, details | select | join(" · "), thumbnail(channel.image_id | upload_url, "messages-square"), "/admin/channels/" ~ channel.id) }}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "messages-square", _("No channels yet"), _("A channel is for every member with Community, or for the plans you choose.")) }}
{% endif %}
{{ page_links(page, channels) }}
{% endblock %}
