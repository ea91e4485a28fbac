{% from "macros.html" import headline %}
<div class="quote-greeting screen-only">
  <p class="overline inset">{{ _("Quote {number}", number=number) }}</p>
  {% if status == "accepted" %}
  {{ headline(_("Thank you,\nyour order is placed")) }}
  <p class="notice success" role="status">
    {{ _("This quote was accepted.") }}
    {% if sale.deposit %}{{ _("The deposit is {amount}.", amount=format_money(sale.deposit)) }}{% endif %}
    {{ _("{atelier} will be in touch about the next steps.", atelier=atelier.name) }}
  </p>
  {% elif status == "rejected" %}
  {{ headline(_("This quote\nwas declined")) }}
  <p class="notice" role="status">{{ _("If you change your mind, ask {atelier} for a new one.", atelier=atelier.name) }}</p>
  {% elif status == "expired" %}
  {{ headline(_("This quote\nhas expired")) }}
  <p class="notice warning" role="status">
    {{ _("It was valid until {date}. If you are still interested, ask {atelier} to extend it.", date=format_date(sale.valid_until), atelier=atelier.name) }}
  </p>
  {% else %}
  {# A long name, such as an organization's, would fill the first screen. #}
  {{ headline(_("Hello, {name}\nhere is your quote", name=sale.client_name if sale.client_name | length <= 30 else "")) }}
  {% endif %}
</div>
