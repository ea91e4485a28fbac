{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import create_button, empty_list, row, thumbnail %}
{% block title %}Channels{% endblock %}
{% block actions %}{{ create_button("/admin/channels/new", "New channel") }}{% endblock %}
{% block content %}
{% if channels %}
<div class="rows">
  {% for channel in channels %}
  {{ row(channel.name, channel.description, thumbnail(channel.image_id | upload_url, "messages-square"), "/admin/channels/" ~ channel.id) }}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "messages-square", "No channels yet", "Every member with Community joins each channel you open.") }}
{% endif %}
{% endblock %}
