{% extends "client_quote/layout.html" %}
{% set document_kind = _("Order") %}
{% set recipient_label = _("Prepared for") %}
{% set is_in_progress = sale.status not in ("delivered", "cancelled") %}
{% set step_names = {"received": _("Received"), "in_production": _("In production"), "ready": _("Ready"), "delivered": _("Delivered")} %}
{% set closing_rows = [(_("Paid, after refunds") if sale.waived else _("Paid"), sale.paid), (_("Left to pay"), sale.balance)] %}

{% block head %}
<meta property="og:title" content="{{ _("Your order from {atelier}", atelier=atelier.name) }}">
<script defer src="/static/client-order.js"></script>
{% endblock %}

{% block content %}
{% if is_page %}{% include "client_order/status.html" %}{% endif %}

<dl class="quote-facts paper-only">
  {% include "client_quote/recipient.html" %}
  <div><dt>{{ _("Date") }}</dt><dd>{{ format_date(today) }}</dd></div>
  <div><dt>{{ _("Status") }}</dt><dd>{{ step_names.get(sale.status, _("Cancelled")) }}</dd></div>
  {% if is_in_progress %}<div><dt>{{ _("Delivery") }}</dt><dd>{{ format_date(sale.due_date) }}</dd></div>{% endif %}
</dl>

{% if is_page %}
{% if due %}{% include "client_order/next_payment.html" %}{% endif %}
{% if appointments or is_in_progress %}{% include "client_order/dates.html" %}{% endif %}
<h2 class="overline order-heading screen-only">{{ _("Your order") }}</h2>
{% endif %}

<div class="quote-sheet">{% include "client_quote/lines.html" %}</div>
<div class="quote-sheet">{% include "client_quote/totals.html" %}</div>

{% include "client_order/schedule.html" %}

{% if sale.notes %}
<section class="quote-note">
  <h2 class="overline">{{ _("Notes") }}</h2>
  <p dir="auto">{{ sale.notes }}</p>
</section>
{% endif %}

{% if due and (atelier.payment_instructions or atelier.payment_url or pix) %}
{% include "client_order/how_to_pay.html" %}
{% endif %}

<p class="order-disclaimer small secondary">{{ _("This is not a tax invoice.") }}</p>
{% endblock %}
