{% extends "client_quote/layout.html" %}
{% set document_kind = _("Order") %}
{% set recipient_label = _("Refunded to") if payment.is_refund else _("Received from") %}
{% set closing_rows = [(_("Paid as of {date}", date=format_date(today)), sale.paid), (_("Left to pay"), sale.balance)] %}

{% block content %}
<div class="order-receipt">
  <h1 class="heading">{{ _("Refund receipt") if payment.is_refund else _("Payment receipt") }}</h1>
  <p class="display">{{ format_money(payment.amount | abs) }}</p>
</div>

<dl class="quote-facts">
  {% include "client_quote/recipient.html" %}
  <div><dt>{{ _("Date") }}</dt><dd>{{ format_date(payment.paid_on) }}</dd></div>
  {% if payment.method in method_names %}
  <div><dt>{{ _("Method") }}</dt><dd>{{ method_names[payment.method] }}</dd></div>
  {% endif %}
</dl>

{% include "client_quote/lines.html" %}
{% include "client_quote/totals.html" %}

<p class="order-disclaimer small secondary">{{ _("This is not a tax invoice.") }}</p>
{% endblock %}
