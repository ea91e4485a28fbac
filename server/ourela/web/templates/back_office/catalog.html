{% extends "back_office/layout.html" %}
{% from "back_office/macros.html" import create_button, empty_list, page_links, row, search_form, thumbnail %}
{% block title %}{{ _("Catalog") }}{% endblock %}
{% block actions %}{{ create_button("/admin/catalog/new", _("New item")) }}{% endblock %}
{% block content %}
{{ search_form(page, _("Search the catalog")) }}
{% if items.items %}
<div class="rows">
  {% for item in items.items %}
  {% call row(item.title, item.description | truncate(70), thumbnail(item.image_url), "/admin/catalog/" ~ item.id) %}<span class="badge wide-only">{{ item.category }}</span>{% endcall %}
  {% endfor %}
</div>
{% else %}
{{ empty_list(page, "book-image", _("The catalog is empty"), _("Add patterns, fabrics and ideas for members to browse.")) }}
{% endif %}
{{ page_links(page, items) }}
{% endblock %}
