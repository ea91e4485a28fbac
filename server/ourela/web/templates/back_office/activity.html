{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import activity_rows, empty_list, page_links, search_form %}
{% block title %}{{ _("Activity") }}{% endblock %}
{% block content %}
{{ search_form(page, _("Search by member")) }}
{{ activity_rows(page, activity["items"]) if activity["items"] else empty_list(page, "history", _("Nothing yet"), _("Changes to members and plans, and what moderators do, are recorded here.")) }}
{{ page_links(page, activity) }}
{% endblock %}
