{% macro confirmation(answer, title, message, label) -%}
<dialog id="{{ answer }}" class="quote-dialog screen-only" aria-labelledby="{{ answer }}-title">
  <form class="stack" method="dialog">
    <h2 id="{{ answer }}-title" class="heading">{{ title }}</h2>
    <p id="{{ answer }}-message" class="secondary" data-follows-selection>{{ message }}</p>
    <button class="button{{ ' danger' if answer == 'decline' }}" form="answer" formaction="/q/{{ sale.link_token }}/{{ answer }}">{{ label }}</button>
    <button class="button secondary" autofocus>{{ _("Not yet") }}</button>
  </form>
</dialog>
{%- endmacro %}

<button class="quote-print screen-only" type="button" data-print>{{ _("Print or save as PDF") }}</button>

{% if status == "sent" %}
{# The script asks for confirmation first. Without it, the buttons post directly. #}
<form id="answer" class="quote-answers screen-only" method="post" action="/q/{{ sale.link_token }}">
  {# The totals can be out of view while the client ticks an option. #}
  {% if options %}<p id="answer-total" data-follows-selection aria-hidden="true"><span class="secondary">{{ _("Your total") }}</span> {{ format_money(totals.total) }}</p>{% endif %}
  <button class="button secondary" formaction="/q/{{ sale.link_token }}/decline" data-dialog="decline">{{ _("Decline") }}</button>
  <button class="button" formaction="/q/{{ sale.link_token }}/accept" data-dialog="accept">{{ _("Accept quote") }}</button>
</form>
{{ confirmation("accept", _("Accept this quote?"), _("This places your order with {atelier} for {total}.", atelier=atelier.name, total=format_money(totals.total)), _("Yes, accept")) }}
{{ confirmation("decline", _("Decline this quote?"), _("{atelier} will be told. You can’t accept it afterwards.", atelier=atelier.name), _("Yes, decline")) }}
{% endif %}
