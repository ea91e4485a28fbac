{% from "client_order/macros.html" import copy_button %}
<section id="how-to-pay" class="quote-note">
  <h2 class="overline">{{ _("How to pay") }}</h2>
  <div class="order-payment">
    {% if atelier.payment_instructions %}
    <p dir="auto">{{ atelier.payment_instructions }}</p>
    {% if is_page %}{{ copy_button(_("Copy"), atelier.payment_instructions, "secondary") }}{% endif %}
    {% endif %}
    {% if atelier.payment_url %}
    <a href="{{ atelier.payment_url }}" rel="nofollow ugc">{{ atelier.payment_url.partition("://")[2].rstrip("/") }}</a>
    {% endif %}
    {% if pix %}
    <div class="media-row">
      <img class="order-qr paper-only" src="{{ pix.image_uri }}" alt="{{ _("Pix QR code") }}">
      <div>
        <p><strong>{{ _("Pix for {amount}", amount=format_money(due.amount)) }}</strong></p>
        <p class="order-pix-code small secondary">{{ pix.text }}</p>
      </div>
    </div>
    {% endif %}
  </div>
</section>
