{% from "client_order/macros.html" import copy_button %}
<section class="order-due screen-only">
  <div>
    <h2 class="overline">{{ due.label }}</h2>
    <p class="order-due-amount">{{ format_money(due.amount) }}</p>
    {% if due.due_on %}
    {% set due_date = format_near_date(due.due_on, today) %}
    <p class="small">{{ _("Was due on {date}", date=due_date) if due.due_on < today else _("Due on {date}", date=due_date) }}</p>
    {% endif %}
    {% if pix %}
    {{ copy_button(_("Copy Pix"), pix.text) }}
    {% elif atelier.payment_url %}
    <a class="button" href="{{ atelier.payment_url }}" rel="nofollow ugc">{{ _("Pay online") }}</a>
    {% elif atelier.payment_instructions %}
    <a class="button" href="#how-to-pay">{{ _("How to pay") }}</a>
    {% endif %}
  </div>
  {% if pix %}<img class="order-qr" src="{{ pix.image_uri }}" alt="{{ _("Pix QR code") }}">{% endif %}
</section>
