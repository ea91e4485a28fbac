{% extends "showcase/layout.html" %}
{% from "macros.html" import headline, icon %}
{% block page_class %}showcase-wide{% endblock %}
{% block head %}
{% set description = showcase.introduction or showcase.headline or _("Ask for a quote.") %}
{% set image_id = products | map(attribute="photo_id") | select | first | default(atelier.logo_id) %}
<meta name="description" content="{{ description }}">
<link rel="canonical" href="{{ url }}">
<meta property="og:type" content="website">
<meta property="og:title" content="{{ atelier.name }}">
<meta property="og:description" content="{{ description }}">
<meta property="og:url" content="{{ url }}">
{% if image_id %}<meta property="og:image" content="{{ url }}/images/{{ image_id }}">{% endif %}
<meta name="twitter:card" content="summary">
{% if not is_preview %}<script src="/static/visit-beacon.js" data-url="{{ path }}/visits/views" defer></script>{% endif %}
{% endblock %}

{% block header %}
{% if is_preview %}<p class="notice">{{ _("This is a preview, so its buttons are off.") }} <a href="/showcase/edit">{{ _("Back to the editor") }}</a></p>{% endif %}
<header class="showcase-header">
  {% if atelier.logo_id %}
  <img class="showcase-logo" src="{{ image_path.format(atelier.logo_id) }}" alt="">
  {% else %}
  <span class="showcase-logo" aria-hidden="true">{{ atelier.name | initials }}</span>
  {% endif %}
  {% if showcase.headline %}
  {{ headline(atelier.name ~ "\n" ~ showcase.headline.rstrip(".")) }}
  {% else %}
  <h1 class="display">{{ atelier.name }}</h1>
  {% endif %}
  {% if showcase.introduction %}<p class="showcase-text secondary inset">{{ showcase.introduction }}</p>{% endif %}
</header>
{% endblock %}

{% block content %}
{% macro href(suffix) %}{% if not is_preview %} href="{{ path }}{{ suffix }}"{% endif %}{% endmacro %}
<div class="showcase-actions">
  <a class="button"{{ href("/request") }}>{{ _("Request a quote") }}</a>
  {% if atelier.contact %}<a class="button secondary"{{ href("/contact") }}>{{ icon("message-circle") }}{{ _("Contact") }}</a>{% endif %}
</div>
{% if products %}
<ul class="showcase-grid plain-list" aria-label="{{ _("Products") }}">
  {% for product in products %}
  <li>
    <a class="showcase-product"{{ href("/request?product=" ~ product.id) }}>
      {% if product.photo_id %}
      <img class="showcase-photo" src="{{ image_path.format(product.photo_id) }}" alt=""{% if loop.index > 4 %} loading="lazy"{% endif %}>
      {% else %}
      <span class="showcase-photo">{{ icon("scissors") }}</span>
      {% endif %}
      <strong>{{ product.name }}</strong>
      <span class="small secondary">{{ _("Price on request") if product.price is none else product.price | money(showcase.currency, showcase.locale) }}</span>
    </a>
  </li>
  {% endfor %}
</ul>
{% endif %}
{% endblock %}
