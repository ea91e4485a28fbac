{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import create_button, empty_list, page_links, row, search_form, thumbnail %}
{% block title %}{{ _("News and events") }}{% endblock %}
{% block actions %}{{ create_button("/admin/news/new", _("New post")) }}{% endblock %}
{% block content %}
{{ search_form(page, _("Search news")) }}
{% if posts.items %}
<div class="rows">
  {% for post in posts.items %}
  {% set subtitle = [
    _("Event on {date}", date=page.format_time(post.starts_at)) if post.starts_at else page.format_time(post.publishes_at),
    post.is_published and _("Read by {count}", count=post.read_count),
    post.is_published and post.starts_at and _("Going: {count}", count=post.going_count),
  ] | select | join(" · ") %}
  {% call row(post.title, subtitle, thumbnail(post.image_id | upload_url, "calendar" if post.starts_at else "megaphone"), "/admin/news/" ~ post.id) %}
  {% if post.is_cancelled %}<span class="badge danger">{{ pgettext("event", "Cancelled") }}</span>{% elif not post.is_published %}<span class="badge info">{{ _("Scheduled") }}</span>{% endif %}
  {% endcall %}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "megaphone", _("No news yet"), _("Tell your members something, or invite them to an event.")) }}
{% endif %}
{{ page_links(page, posts) }}
{% endblock %}
