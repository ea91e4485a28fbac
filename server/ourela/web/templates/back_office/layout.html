{% extends "base.html" %}
{% from "macros.html" import brand, icon %}
{% set sections = [
  ("/admin", "layout-dashboard", _("Overview")),
  ("/admin/members", "users", _("Members")),
  ("/admin/news", "megaphone", _("News and events")),
  ("/admin/plans", "layers", _("Plans")),
  ("/admin/channels", "messages-square", _("Channels")),
  ("/admin/reports", "flag", _("Reports")),
  ("/admin/catalog", "book-image", _("Catalog")),
  ("/admin/courses", "graduation-cap", _("Courses")),
  ("/admin/showcases", "store", _("Showcases")),
  ("/admin/deletions", "trash", _("Deletions")),
  ("/admin/activity", "history", _("Activity")),
  ("/admin/settings", "settings", _("Settings")),
] %}
{% set notices = {
  "saved": _("Saved."),
  "applied": _("Done. Each change is in the activity log."),
  "deleted": _("Deleted."),
  "resolved": _("The report is resolved."),
  "cancelled": _("The deletion is cancelled, and the account is back as it was."),
  "erased": _("The member’s data is erased."),
  "queued": _("The mail will be tried again in a moment."),
} %}
{% block head %}<script type="module" src="/static/back-office.js"></script>{% endblock %}
{% block body %}
{% set current_section = page.request.url.path.split("/")[:3] | join("/") %}
<div class="office">
  <aside class="office-sidebar">
    {{ brand() }}
    <nav aria-label="{{ _("Back office") }}">
      {% for path, icon_name, name in sections %}
      <a href="{{ path }}"{% if path == current_section %} aria-current="page"{% endif %}>
        {{ icon(icon_name) }}{{ name }}
        {% if path == "/admin/reports" and report_count %}<span class="count">{{ report_count }}</span>{% endif %}
      </a>
      {% endfor %}
      <form method="post" action="/admin/sign-out"><button>{{ icon("log-out") }}{{ _("Sign out") }}</button></form>
    </nav>
  </aside>
  <main class="office-main">
    <header class="office-header">
      {% if back_path | default(none) %}
      <a class="round-button" href="{{ back_path }}" aria-label="{{ _("Back") }}">{{ icon("arrow-left") }}</a>
      {% endif %}
      <div>
        <p class="overline">{% block overline %}{{ _("Back office") }}{% endblock %}</p>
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
