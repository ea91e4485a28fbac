{% extends "base.html" %}
{% from "macros.html" import brand, icon %}
{% set sections = [
  ("/admin", "layout-dashboard", "Overview"),
  ("/admin/members", "users", "Members"),
  ("/admin/plans", "layers", "Plans"),
  ("/admin/channels", "messages-square", "Channels"),
  ("/admin/reports", "flag", "Reports"),
  ("/admin/catalog", "book-image", "Catalog"),
  ("/admin/courses", "graduation-cap", "Courses"),
  ("/admin/showcases", "store", "Showcases"),
  ("/admin/deletions", "trash", "Deletions"),
  ("/admin/activity", "history", "Activity"),
  ("/admin/settings", "settings", "Settings"),
] %}
{% set notices = {
  "saved": "Saved.",
  "deleted": "Deleted.",
  "resolved": "The report is resolved.",
  "cancelled": "The deletion is cancelled, and the account is back as it was.",
  "erased": "The member’s data is erased.",
  "queued": "The mail will be tried again in a moment.",
} %}
{% block head %}<script type="module" src="/static/back-office.js"></script>{% endblock %}
{% block body %}
{% set current_section = page.request.url.path.split("/")[:3] | join("/") %}
<div class="office">
  <aside class="office-sidebar">
    {{ brand() }}
    <nav aria-label="Back office">
      {% for path, icon_name, name in sections %}
      <a href="{{ path }}"{% if path == current_section %} aria-current="page"{% endif %}>
        {{ icon(icon_name) }}{{ name }}
        {% if name == "Reports" and report_count %}<span class="count">{{ report_count }}</span>{% endif %}
      </a>
      {% endfor %}
      <form method="post" action="/admin/sign-out"><button>{{ icon("log-out") }}Sign out</button></form>
    </nav>
  </aside>
  <main class="office-main">
    <header class="office-header">
      {% if back_path | default(none) %}
      <a class="round-button" href="{{ back_path }}" aria-label="Back">{{ icon("arrow-left") }}</a>
      {% endif %}
      <div>
        <p class="overline">{% block overline %}Back office{% endblock %}</p>
        <h1 class="title">{{ self.title() }}</h1>
      </div>
      {% block actions %}{% endblock %}
    </header>
    {% set notice = notices.get(page.request.query_params.get("notice")) %}
    {% if notice and page.request.method == "GET" %}<p class="notice success" role="status">{{ notice }}</p>{% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
