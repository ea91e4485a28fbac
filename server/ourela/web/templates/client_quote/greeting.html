{% from "macros.html" import headline %}
<div class="quote-greeting screen-only">
  <p class="overline inset">Quote {{ number }}</p>
  {% if status == "accepted" %}
  {{ headline("Thank you,", "your order is placed") }}
  <p class="notice success" role="status">
    This quote was accepted.
    {% if quote.deposit %}The deposit is {{ format_money(quote.deposit) }}.{% endif %}
    {{ atelier.name }} will be in touch about the next steps.
  </p>
  {% elif status == "rejected" %}
  {{ headline("This quote", "was declined") }}
  <p class="notice" role="status">If you change your mind, ask {{ atelier.name }} for a new one.</p>
  {% elif status == "expired" %}
  {{ headline("This quote", "has expired") }}
  <p class="notice warning" role="status">
    It was valid until {{ format_date(quote.valid_until) }}. If you are still interested, ask
    {{ atelier.name }} to extend it.
  </p>
  {% else %}
  {# A long name, such as an organization's, would fill the first screen. #}
  {{ headline("Hello, " ~ (quote.client_name if quote.client_name | length <= 30), "here is your quote") }}
  {% endif %}
</div>
