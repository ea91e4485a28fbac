{% extends "back_office/form.html" %}
{% from "macros.html" import icon %}
{% block overline %}{{ course.title }}{% endblock %}
{% block actions %}
{% if lesson %}<a class="button compact secondary" href="/lessons/{{ lesson.id }}/page" target="_blank">{{ icon("eye") }}{{ _("Preview") }}</a>{% endif %}
{% endblock %}
{% block before_form %}
{% if lesson and lesson.video_id %}
<video class="form-video office-form" src="{{ lesson.video_id | upload_url }}" controls playsinline preload="metadata" aria-label="{{ _("The current video") }}"></video>
{% endif %}
{% endblock %}
