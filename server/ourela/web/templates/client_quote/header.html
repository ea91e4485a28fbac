{# Needs `document_kind`, `number` and `is_page` besides the sale's context. #}
{% from "macros.html" import icon %}
<header class="quote-header">
  {% if atelier.logo_url in images %}<img class="quote-logo" src="{{ images[atelier.logo_url] }}" alt="">{% endif %}
  <div class="quote-atelier">
    <p class="quote-name"><bdi>{{ atelier.name }}</bdi></p>
    {% if atelier.contact %}<p class="secondary">{{ atelier.contact }}</p>{% endif %}
  </div>
  <p class="quote-number"><span class="overline">{{ document_kind }}</span> {{ number }}</p>
  {% if is_page and contact_link %}
  <a class="quote-contact screen-only" href="{{ contact_link.url }}" rel="nofollow ugc" aria-label="{{ _("Contact {atelier}", atelier=atelier.name) }}">
    {{ icon({"call": "phone", "whatsapp": "message-circle", "mail": "mail", "website": "globe"}[contact_link.kind]) }}
  </a>
  {% endif %}
</header>
