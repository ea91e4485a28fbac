{# `closing_rows`, if defined, holds (label, amount) pairs that follow the total. #}
{% set tax_name = _("{tax}, {percent}%", tax=sale.tax_label or _("Tax"), percent=format_number(sale.tax_pct)) %}
{% set has_added_tax = sale.tax_pct and not sale.is_tax_included %}
<dl class="quote-totals">
  {% if totals.discount or sale.shipping or has_added_tax %}
  <div><dt>{{ _("Subtotal") }}</dt><dd>{{ format_money(totals.subtotal) }}</dd></div>
  {% endif %}
  {% if totals.discount %}
  <div><dt>{% if sale.discount_pct %}{{ _("{percent}% discount", percent=format_number(sale.discount_pct)) }}{% else %}{{ _("Discount") }}{% endif %}</dt><dd>−{{ format_money(totals.discount) }}</dd></div>
  {% endif %}
  {% if sale.shipping %}<div><dt>{{ _("Shipping") }}</dt><dd>{{ format_money(sale.shipping) }}</dd></div>{% endif %}
  {% if has_added_tax %}<div><dt>{{ tax_name }}</dt><dd>{{ format_money(totals.tax) }}</dd></div>{% endif %}
  <div class="quote-total"><dt>{{ _("Total") }}</dt><dd>{{ format_money(totals.total) }}</dd></div>
  {% if sale.tax_pct and sale.is_tax_included %}
  <div><dt>{{ _("Includes {tax}", tax=tax_name) }}</dt><dd>{{ format_money(totals.tax) }}</dd></div>
  {% endif %}
  {% for label, amount in closing_rows | default([]) %}
  <div><dt>{{ label }}</dt><dd>{{ format_money(amount) }}</dd></div>
  {% endfor %}
</dl>
