{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import create_button, empty_list, page_links, search_form, thumbnail %}
{% from "back_office/course_macros.html" import ordered_row %}
{% block title %}{{ _("Courses") }}{% endblock %}
{% block actions %}{{ create_button("/admin/courses/new", _("New course")) }}{% endblock %}
{% block content %}
{{ search_form(page, _("Search courses")) }}
{% if courses["items"] %}
<div class="rows">
  {% for course in courses["items"] %}
  {% set subtitle = _("{published} of {total} published", published=course.published_count, total=course.lesson_count) if course.lesson_count else _("No lessons yet") %}
  {{ ordered_row(page, courses, course, "/admin/courses/" ~ course.id, subtitle, thumbnail(course.cover_id | upload_url, "graduation-cap")) }}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "graduation-cap", _("No courses yet"), _("Make a course, then fill it with text and video lessons.")) }}
{% endif %}
{{ page_links(page, courses) }}
{% endblock %}
