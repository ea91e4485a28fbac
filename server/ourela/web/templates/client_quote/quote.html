{# With `embedded_styles` this is the self-contained document; without, the client's page. #}
{% set is_page = not embedded_styles %}
{% set document_kind = _("Quote") %}
{% set cover_url = lines[0].photo_url if is_page and lines else none %}
{% set closing_rows = [(_("{percent}% deposit", percent=format_number(sale.deposit_pct)), deposit)] if deposit else [] %}
{% macro dates() %}
{% if sale.delivery_date %}<div><dt>{{ _("Delivery") }}</dt><dd>{{ format_date(sale.delivery_date) }}</dd></div>{% endif %}
<div><dt>{{ _("Valid until") }}</dt><dd>{{ format_date(sale.valid_until) }}</dd></div>
{% endmacro %}
<!doctype html>
<html lang="{{ get_language() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>{{ _("Quote {number}", number=number) }} · {{ atelier.name }}</title>
    {% if is_page %}
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <meta property="og:title" content="{{ _("Your quote from {atelier}", atelier=atelier.name) }}">
    <link rel="icon" href="/static/logo.svg" type="image/svg+xml">
    <link rel="stylesheet" href="{{ stylesheet_url }}">
    <script defer src="/static/client-quote.js"></script>
    <script defer src="/static/visit-beacon.js" data-url="/q/{{ sale.link_token }}/opened"></script>
    {% else %}
    <style>{{ embedded_styles | safe }}</style>
    {% endif %}
  </head>
  <body class="quote{{ ' quote-page' if is_page }}">
    <main>
      {% include "client_quote/header.html" %}

      {% if is_page and not (cover_url and status == "sent") %}{% include "client_quote/greeting.html" %}{% endif %}

      <dl class="quote-facts paper-only">
        {% if sale.client_name %}
        <div class="quote-client">
          <dt>{{ _("Prepared for") }}</dt>
          <dd class="quote-name"><bdi>{{ sale.client_name }}</bdi></dd>
          {% if sale.client_contact %}<dd class="secondary">{{ sale.client_contact }}</dd>{% endif %}
        </div>
        {% endif %}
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
    </main>
  </body>
</html>
