{% macro confirmation(answer, title, message, label) -%}
<dialog id="{{ answer }}" class="quote-dialog screen-only" aria-labelledby="{{ answer }}-title">
  <form class="stack" method="post" action="/q/{{ quote.link_token }}/{{ answer }}">
    <h2 id="{{ answer }}-title" class="heading">{{ title }}</h2>
    <p class="secondary">{{ message }}</p>
    <button class="button{{ ' danger' if answer == 'decline' }}">{{ label }}</button>
    <button class="button secondary" formmethod="dialog" autofocus>{{ _("Not yet") }}</button>
  </form>
</dialog>
{%- endmacro %}

<button class="quote-print screen-only" type="button" data-print>{{ _("Print or save as PDF") }}</button>

{% if status == "sent" %}
{# The script asks for confirmation first. Without it, the buttons post directly. #}
<form class="quote-answers screen-only" method="post">
  <button class="button secondary" formaction="/q/{{ quote.link_token }}/decline" data-dialog="decline">{{ _("Decline") }}</button>
  <button class="button" formaction="/q/{{ quote.link_token }}/accept" data-dialog="accept">{{ _("Accept quote") }}</button>
</form>
{{ confirmation("accept", _("Accept this quote?"), _("This places your order with {atelier} for {total}.", atelier=atelier.name, total=format_money(quote.total)), _("Yes, accept")) }}
{{ confirmation("decline", _("Decline this quote?"), _("{atelier} will be told. You can’t accept it afterwards.", atelier=atelier.name), _("Yes, decline")) }}
{% endif %}
