{% macro row(title, details, figure) %}
<li>
  <div>
    <span class="order-row-title" dir="auto">{{ title }}</span>
    <span class="small secondary">{{ details | select | join(" · ") }}</span>
  </div>
  <span class="order-row-figure">{{ figure }}</span>
</li>
{% endmacro %}

{% if instalments %}
<section class="quote-note">
  <h2 class="overline">{{ _("Instalments") }}</h2>
  <ul class="order-rows">
    {% for label, item in instalments %}
    {% set state = _("Paid") if not item.unpaid else item.paid and _("{amount} left", amount=format_money(item.unpaid)) %}
    {{ row(label, [format_date(item.due_on), state], format_money(item.amount)) }}
    {% endfor %}
  </ul>
</section>
{% endif %}

{% if payments %}
<section class="quote-note">
  <h2 class="overline">{{ _("Payments") }}</h2>
  <ul class="order-rows">
    {# A payment's note is the member's own. #}
    {% for item in payments %}
    {{ row(_("Refund") if item.is_refund else _("Payment"), [format_date(item.paid_on), method_names.get(item.method)], format_money(item.amount)) }}
    {% endfor %}
  </ul>
</section>
{% endif %}

{% if appointments %}
<section class="quote-note paper-only">
  <h2 class="overline">{{ _("Coming up") }}</h2>
  <ul class="order-rows">
    {% for item in appointments %}
    {{ row(item.title, [format_date(item.starts_on), item.start_time is not none and format_time(item.start_time)], "") }}
    {% endfor %}
  </ul>
</section>
{% endif %}
