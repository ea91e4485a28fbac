{% extends "back_office/layout.html" %}
{% from "macros.html" import icon %}
{% from "back_office/macros.html" import avatar, empty_list, page_links, row, search_form %}
{% block title %}{{ _("Showcases") }}{% endblock %}
{% block actions %}<a class="button secondary compact" href="/admin/showcases/settings" aria-label="{{ _("Showcase settings") }}">{{ icon("settings") }}{{ _("Settings") }}</a>{% endblock %}
{% block content %}
{{ search_form(page, _("Search by member or address")) }}
{% if showcases["items"] %}
<div class="rows">
  {% for showcase in showcases["items"] %}
  {% call row(showcase.display_name, "/s/" ~ showcase.slug, avatar(showcase.display_name), "/admin/showcases/" ~ showcase.member_id) %}
  {% if showcase.is_public %}<span class="badge success">{{ _("Published") }}</span>
  {% elif showcase.is_blocked %}<span class="badge danger">{{ _("Blocked") }}</span>
  {% elif showcase.is_published %}<span class="badge warning">{{ _("Hidden by account or plan") }}</span>
  {% else %}<span class="badge">{{ _("Not published") }}</span>
  {% endif %}
  {% endcall %}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "store", _("No showcases yet"), _("A member with Network appears here after saving their showcase.")) }}
{% endif %}
{{ page_links(page, showcases) }}
{% endblock %}
