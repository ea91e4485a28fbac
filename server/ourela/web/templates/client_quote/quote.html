{# With `embedded_styles` this is the self-contained document; without, the client's page. #}
{% set is_page = not embedded_styles %}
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
    <script defer src="/static/visit-beacon.js" data-url="/q/{{ quote.link_token }}/opened"></script>
    {% else %}
    <style>{{ embedded_styles | safe }}</style>
    {% endif %}
  </head>
  <body class="quote{{ ' quote-page' if is_page }}">
    <main>
      <header class="quote-header">
        {% if logo %}<img class="quote-logo" src="{{ logo }}" alt="">{% endif %}
        <div class="quote-atelier">
          <p class="quote-name"><bdi>{{ atelier.name }}</bdi></p>
          {% if atelier.contact %}<p class="secondary">{{ atelier.contact }}</p>{% endif %}
        </div>
        <p class="quote-number"><span class="overline">{{ _("Quote") }}</span> {{ number }}</p>
      </header>

      {% if is_page %}{% include "client_quote/greeting.html" %}{% endif %}

      <div class="quote-sheet">
        <dl class="quote-facts">
          {% if quote.client_name %}
          <div class="quote-client paper-only">
            <dt>{{ _("Prepared for") }}</dt>
            <dd class="quote-name"><bdi>{{ quote.client_name }}</bdi></dd>
            {% if quote.client_contact %}<dd class="secondary">{{ quote.client_contact }}</dd>{% endif %}
          </div>
          {% endif %}
          <div class="paper-only"><dt>{{ _("Date") }}</dt><dd>{{ format_date(issued_on) }}</dd></div>
          {% if quote.delivery_date %}
          <div><dt>{{ _("Delivery") }}</dt><dd>{{ format_date(quote.delivery_date) }}</dd></div>
          {% endif %}
          <div><dt>{{ _("Valid until") }}</dt><dd>{{ format_date(quote.valid_until) }}</dd></div>
        </dl>

        <table class="quote-lines">
          <thead>
            <tr><th>{{ _("Item") }}</th><th>{{ _("Qty") }}</th><th>{{ _("Unit price") }}</th><th>{{ _("Amount") }}</th></tr>
          </thead>
          <tbody>
            {% for line in lines %}
            <tr>
              <td class="quote-description" dir="auto">{{ line.description }}</td>
              <td class="quote-quantity">{{ format_number(line.qty) }}</td>
              <td class="quote-unit-price">{{ format_money(line.unit_price) }}</td>
              <td class="quote-amount">{{ format_money(line.amount) }}</td>
            </tr>
            {% endfor %}
          </tbody>
        </table>

        <dl class="quote-totals">
          {% if quote.discount %}
          <div><dt>{{ _("Subtotal") }}</dt><dd>{{ format_money(quote.subtotal) }}</dd></div>
          <div><dt>{% if quote.discount_pct %}{{ _("{percent}% discount", percent=format_number(quote.discount_pct)) }}{% else %}{{ _("Discount") }}{% endif %}</dt><dd>−{{ format_money(quote.discount) }}</dd></div>
          {% endif %}
          <div class="quote-total"><dt>{{ _("Total") }}</dt><dd>{{ format_money(quote.total) }}</dd></div>
          {% if quote.deposit %}
          <div><dt>{{ _("{percent}% deposit", percent=format_number(quote.deposit_pct)) }}</dt><dd>{{ format_money(quote.deposit) }}</dd></div>
          {% endif %}
        </dl>
      </div>

      {% for heading, text in [(_("Notes"), quote.notes), (_("How to pay"), atelier.payment_instructions)] if text %}
      <section class="quote-note">
        <h2 class="overline">{{ heading }}</h2>
        <p dir="auto">{{ text }}</p>
      </section>
      {% endfor %}

      {% if is_page %}{% include "client_quote/actions.html" %}{% endif %}
    </main>
  </body>
</html>
