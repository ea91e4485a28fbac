{% extends "base.html" %}
{% from "macros.html" import icon %}
{% block title %}{{ lesson.title }}{% endblock %}
{% block head %}<script type="module" src="/static/lesson.js"></script>{% endblock %}
{% block body %}
<main class="page lesson">
  <header>
    <h1 class="{{ 'heading' if lesson.video_id else 'title' }}">{{ lesson.title }}</h1>
    <p class="small secondary">{{ icon("clock") }}{% set minutes = lesson.duration_minutes or lesson.reading_minutes %}{{ _("{minutes} min video", minutes=minutes) if lesson.video_id else _("{minutes} min read", minutes=minutes) }}</p>
  </header>
  <article class="prose">{{ lesson.body | markdown }}</article>
  <hr class="lesson-end">
</main>
{% endblock %}
