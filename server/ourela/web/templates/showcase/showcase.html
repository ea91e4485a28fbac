{% extends "showcase/layout.html" %}
{% from "macros.html" import icon %}
{% from "showcase/macros.html" import atelier_heading, link_preview %}
{% set is_wide = true %}
{% block head %}
{% set image_id = showcase.cover_id or products | map(attribute="photo_id") | select | first | default(showcase.logo_id) %}
{{ link_preview(showcase.name, showcase.introduction or showcase.headline or _("Ask for a quote."), url, image_id and url ~ "/images/" ~ image_id) }}
{% if not is_preview %}<script src="/static/visit-beacon.js" data-url="{{ path }}/visits/views" defer></script>{% endif %}
{% endblock %}

{% block header %}
<header class="showcase-header">
  {% if showcase.cover_id %}
  {% set source = path ~ "/images/" ~ showcase.cover_id %}
  {# `sizes` understates a dense phone's width, so that none loads cover-1760. #}
  <img class="showcase-cover" src="{{ source }}?size=cover-1200" srcset="{{ source }}?size=cover-800 800w, {{ source }}?size=cover-1200 1200w, {{ source }}?size=cover-1760 1760w" sizes="(min-width: 640px) 848px, (min-resolution: 2.5dppx) 300px, 390px" alt="" fetchpriority="high">
  {% endif %}
  {% if showcase.logo_id %}
  <img class="showcase-logo" src="{{ path }}/images/{{ showcase.logo_id }}?size=icon" alt="">
  {% else %}
  <span class="showcase-logo" aria-hidden="true">{{ showcase.name | initials }}</span>
  {% endif %}
  {{ atelier_heading(showcase) }}
  {% if showcase.city or showcase.lead_time %}
  <p class="showcase-facts small secondary inset">
    {{ icon("map-pin" if showcase.city else "clock") }}
    {{ [showcase.city, showcase.lead_time and _("Made to order in {lead_time}", lead_time=showcase.lead_time)] | select | join(" · ") }}
  </p>
  {% endif %}
  {% if showcase.introduction %}<p class="showcase-text secondary inset">{{ showcase.introduction }}</p>{% endif %}
</header>
{% endblock %}

{% block content %}
<div class="showcase-actions">
  <a class="button"{% if not is_preview %} href="{{ path }}/request"{% endif %}>{{ _("Request a quote") }}</a>
  {% if whatsapp_url %}
  <a class="button secondary"{% if not is_preview %} href="{{ whatsapp_url }}" rel="nofollow ugc" data-beacon-url="{{ path }}/visits/contact_clicks"{% endif %}>{{ icon("message-circle") }}{{ _("WhatsApp") }}</a>
  {% elif showcase.contact %}
  <a class="button secondary"{% if not is_preview %} href="{{ path }}/contact"{% endif %}>{{ icon("message-circle") }}{{ _("Contact") }}</a>
  {% endif %}
</div>
{% if products %}
<ul class="showcase-grid plain-list" aria-label="{{ _("Products") }}">
  {% for product in products %}
  <li>
    <a class="showcase-product" href="{{ path }}/products/{{ product.id }}">
      {% if product.photo_id %}
      {% set source = (path ~ "/images/" ~ product.photo_id) | escape %}
      <img class="showcase-photo" src="{{ source }}?size=tile-480" srcset="{{ source }}?size=tile-360 360w, {{ source }}?size=tile-480 480w" sizes="(min-width: 640px) 272px, calc(50vw - 21px)" alt=""{% if loop.index > 4 %} loading="lazy"{% endif %}>
      {% else %}
      <span class="showcase-photo">{{ icon("scissors") }}</span>
      {% endif %}
      <strong>{{ product.name }}</strong>
      <span class="small secondary">{{ product.price | money(showcase.currency, showcase.locale) if product.price else _("Price on request") }}</span>
    </a>
  </li>
  {% endfor %}
</ul>
{% endif %}
{% if whatsapp_url and not is_preview %}<p class="link-row"><a href="{{ path }}/contact">{{ _("More ways to get in touch") }}</a></p>{% endif %}
{% endblock %}
