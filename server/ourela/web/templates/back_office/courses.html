{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import create_button, empty_list, page_links, search_form, thumbnail %}
{% from "back_office/course_macros.html" import ordered_row %}
{% block title %}Courses{% endblock %}
{% block actions %}{{ create_button("/admin/courses/new", "New course") }}{% endblock %}
{% block content %}
{{ search_form(page, "Search courses") }}
{% if courses["items"] %}
<div class="rows">
  {% for course in courses["items"] %}
  {% set subtitle = "%d of %d published" | format(course.published_count, course.lesson_count) if course.lesson_count else "No lessons yet" %}
  {{ ordered_row(page, courses, course, "/admin/courses/" ~ course.id, subtitle, thumbnail(course.cover_id | upload_url, "graduation-cap")) }}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "graduation-cap", "No courses yet", "Make a course, then fill it with text and video lessons.") }}
{% endif %}
{{ page_links(page, courses) }}
{% endblock %}
