{% extends "client_quote/layout.html" %}
{% set recipient_label = _("Prepared for") %}
{% set document_kind = _("Quote") %}
{% set cover_url = lines[0].photo_url if not embedded_styles and lines else none %}
{% set closing_rows = [(_("{percent}% deposit", percent=format_number(sale.deposit_pct)), deposit)] if deposit else [] %}
{% macro dates() %}
{% if sale.delivery_date %}<div><dt>{{ _("Delivery") }}</dt><dd>{{ format_date(sale.delivery_date) }}</dd></div>{% endif %}
<div><dt>{{ _("Valid until") }}</dt><dd>{{ format_date(sale.valid_until) }}</dd></div>
{% endmacro %}

{% block head %}
<meta property="og:title" content="{{ _("Your quote from {atelier}", atelier=atelier.name) }}">
<script defer src="/static/client-quote.js"></script>
<script defer src="/static/visit-beacon.js" data-url="/q/{{ sale.link_token }}/opened"></script>
{% endblock %}

{% block content %}
{% if is_page and not (cover_url and status == "sent") %}{% include "client_quote/greeting.html" %}{% endif %}

<dl class="quote-facts paper-only">
  {% include "client_quote/recipient.html" %}
  <div><dt>{{ _("Date") }}</dt><dd>{{ format_date(issued_on) }}</dd></div>
  {{ dates() }}
</dl>

<div class="quote-sheet">
  {% if cover_url %}
  <img class="quote-cover screen-only" src="{{ images[cover_url] }}" alt="">
  {% if status == "sent" %}
  <h1 class="overline screen-only">{{ _("Quote {number} · for {name}", number=number, name=sale.client_name) }}</h1>
  {% endif %}
  {% endif %}
  {% include "client_quote/lines.html" %}
</div>

{% if options %}{% include "client_quote/options.html" %}{% endif %}

<div class="quote-sheet">
  <div id="totals" data-follows-selection aria-live="polite">{% include "client_quote/totals.html" %}</div>
  {% if is_page %}<dl class="quote-facts screen-only">{{ dates() }}</dl>{% endif %}
</div>

{% if photos %}
<section class="quote-note quote-references">
  <h2 class="overline">{{ _("Reference photos") }}</h2>
  <div>
    {% for photo in photos if photo.url in images %}
    <img src="{{ images[photo.url] }}" alt="{{ _("Reference photo {number}", number=loop.index) }}">
    {% endfor %}
  </div>
</section>
{% endif %}

{% for heading, text in [(_("Notes"), sale.notes), (_("How to pay"), atelier.payment_instructions)] if text %}
<section class="quote-note">
  <h2 class="overline">{{ heading }}</h2>
  <p dir="auto">{{ text }}</p>
</section>
{% endfor %}

{% if is_page %}{% include "client_quote/actions.html" %}{% endif %}
{% endblock %}
