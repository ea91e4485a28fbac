{% from "macros.html" import headline, icon %}
{# A long name, such as an organization's, would fill the first screen. #}
{% set name = sale.client_name if sale.client_name | length <= 30 else "" %}
{% set step_icons = ["inbox", "scissors", "gift", "truck"] %}
<div class="quote-greeting screen-only">
  <p class="overline inset">{{ _("Order {number}", number=number) }}</p>
  {% if sale.status == "received" %}
  {{ headline(_("Thank you,\nyour order is placed")) }}
  {% elif sale.status == "in_production" %}
  {{ headline(_("Hello, {name}\nit’s being made", name=name)) }}
  {% elif sale.status == "ready" %}
  {{ headline(_("Hello, {name}\nyour order is ready", name=name)) }}
  {% elif sale.status == "delivered" %}
  {{ headline(_("Thank you,\nit was delivered")) }}
  {% else %}
  {{ headline(_("This order\nwas cancelled")) }}
  <p class="notice warning" role="status">{{ _("Nothing more is due. If you have a question, ask {atelier}.", atelier=atelier.name) }}</p>
  {% endif %}
</div>

{% if sale.status in step_names %}
{% set current_index = (step_names | list).index(sale.status) %}
<ol class="order-steps screen-only">
  {% for step_name in step_names.values() %}
  {% set is_done = loop.index0 < current_index %}
  <li{% if is_done %} class="is-done"{% elif loop.index0 == current_index %} aria-current="step"{% endif %}>
    <span class="icon-circle">{{ icon("check" if is_done else step_icons[loop.index0]) }}</span>
    {{ step_name }}
  </li>
  {% endfor %}
</ol>
{% endif %}
