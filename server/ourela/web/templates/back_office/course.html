{% extends "back_office/layout.html" %}
{% from "macros.html" import icon %}
{% from "back_office/macros.html" import create_button, empty_list, page_links, search_form, thumbnail %}
{% from "back_office/course_macros.html" import ordered_row %}
{% block overline %}{{ _("Published course") if course.is_published else _("Draft course") }}{% endblock %}
{% block title %}{{ course.title }}{% endblock %}
{% block content %}
<div class="button-row">
  {{ create_button("/admin/courses/" ~ course.id ~ "/lessons/new", _("New lesson")) }}
  <a class="button compact secondary" href="/admin/courses/{{ course.id }}/edit">{{ icon("pencil") }}{{ _("Edit course") }}</a>
</div>
{% if not course.is_published %}
<p class="notice">{{ _("Members can’t see this course or its lessons until you publish it, under Edit course.") }}</p>
{% endif %}
{{ search_form(page, _("Search lessons")) }}
{% if lessons["items"] %}
<div class="rows">
  {% for lesson in lessons["items"] %}
  {% set subtitle = [_("Video") if lesson.kind == "video" else _("Text"), _("{minutes} min", minutes=lesson.duration_minutes), ngettext("{count} completed", "{count} completed", lesson.completed_count)] | join(" · ") %}
  {{ ordered_row(page, lessons, lesson, "/admin/courses/lessons/" ~ lesson.id, subtitle, thumbnail(none, "play" if lesson.kind == "video" else "file-text")) }}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "file-text", _("No lessons yet"), _("Members see a course once it has a published lesson.")) }}
{% endif %}
{{ page_links(page, lessons) }}
{% endblock %}
