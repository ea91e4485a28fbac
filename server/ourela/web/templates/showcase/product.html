{% extends "showcase/layout.html" %}
{% from "macros.html" import icon %}
{% from "showcase/macros.html" import link_preview %}
{% set product_url = url ~ "/products/" ~ product.id %}
{% set price = product.price | money(showcase.currency, showcase.locale) if product.price else _("Price on request") %}
{% block title %}{{ product.name }} · {{ showcase.name }}{% endblock %}
{% set is_wide = true %}
{% block head %}
{% set image_id = product.photo_id or showcase.cover_id or showcase.logo_id %}
{{ link_preview(product.name ~ " · " ~ showcase.name, [price, product.description] | select | join(" · "), product_url, image_id and url ~ "/images/" ~ image_id) }}
<script type="module" src="/static/product-page.js"></script>
{% if not is_preview %}<script src="/static/visit-beacon.js" data-url="{{ path }}/visits/views" defer></script>{% endif %}
{% endblock %}

{% block header_action %}
{% if not is_preview %}<button class="round-button" data-share-url="{{ product_url }}" aria-label="{{ _("Share") }}" hidden>{{ icon("share") }}</button>{% endif %}
{% endblock %}

{% block content %}
<div class="product-layout">
  <div class="product-gallery">
    {% if product.photo_ids %}
    <div class="product-photos" role="group" tabindex="0" aria-label="{{ _("Photos") }}">
      {% for photo_id in product.photo_ids %}
      {% set source = path ~ "/images/" ~ photo_id %}
      <div><img src="{{ source }}?size=photo-1080" srcset="{{ source }}?size=photo-720 720w, {{ source }}?size=photo-1080 1080w" sizes="(min-width: 640px) 440px, calc(100vw - 32px)" alt="{{ _("{product}, photo {number}", product=product.name, number=loop.index) }}" {% if loop.first %}width="{{ product.width }}" height="{{ product.height }}" fetchpriority="high"{% else %}loading="lazy"{% endif %}></div>
      {% endfor %}
    </div>
    {% else %}
    <span class="showcase-photo">{{ icon("scissors") }}</span>
    {% endif %}
    {% if product.photo_ids | length > 1 %}
    <div class="product-thumbnails">
      {% for photo_id in product.photo_ids %}
      <button aria-label="{{ _("Show photo {number}", number=loop.index) }}" aria-current="{{ loop.first | lower }}"><img src="{{ path }}/images/{{ photo_id }}?size=icon" alt=""></button>
      {% endfor %}
    </div>
    {% endif %}
  </div>
  <div class="product-details">
    <div class="product-heading inset">
      <h1 class="title">{{ product.name }}</h1>
      <p class="{{ "heading" if product.price else "secondary" }}">{{ price }}</p>
    </div>
    {% if product.description %}<p class="showcase-text secondary inset">{{ product.description }}</p>{% endif %}
    {% if showcase.lead_time %}<p class="showcase-facts small secondary inset">{{ icon("clock") }}{{ _("Made to order in {lead_time}", lead_time=showcase.lead_time) }}</p>{% endif %}
  </div>
  <div class="showcase-actions fixed-actions">
    {% if whatsapp_url %}
    {% set message = _("Hello! I’d like to ask about {product}: {url}", product=product.name, url=product_url) %}
    <a class="button secondary icon-button"{% if is_preview %} role="link" aria-disabled="true"{% else %} href="{{ whatsapp_url }}?text={{ message | urlencode }}" rel="nofollow ugc" data-beacon-url="{{ path }}/visits/contact_clicks"{% endif %} aria-label="{{ _("Ask on WhatsApp") }}">{{ icon("message-circle") }}</a>
    {% endif %}
    <a class="button"{% if not is_preview %} href="{{ path }}/request?product={{ product.id }}"{% endif %}>{{ _("Ask about this") }}</a>
  </div>
</div>
{% endblock %}
