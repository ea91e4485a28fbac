{% macro confirmation(answer, title, message, label) -%}
<dialog id="{{ answer }}" class="quote-dialog screen-only" aria-labelledby="{{ answer }}-title">
  <form class="stack" method="post" action="/q/{{ quote.link_token }}/{{ answer }}">
    <h2 id="{{ answer }}-title" class="heading">{{ title }}</h2>
    <p class="secondary">{{ message }}</p>
    <button class="button{{ ' danger' if answer == 'decline' }}">{{ label }}</button>
    <button class="button secondary" formmethod="dialog" autofocus>Not yet</button>
  </form>
</dialog>
{%- endmacro %}

<button class="quote-print screen-only" type="button" data-print>Print or save as PDF</button>

{% if status == "sent" %}
{# The script asks for confirmation first. Without it, the buttons post directly. #}
<form class="quote-answers screen-only" method="post">
  <button class="button secondary" formaction="/q/{{ quote.link_token }}/decline" data-dialog="decline">Decline</button>
  <button class="button" formaction="/q/{{ quote.link_token }}/accept" data-dialog="accept">Accept quote</button>
</form>
{{ confirmation("accept", "Accept this quote?", "This places your order with " ~ atelier.name ~ " for " ~ format_money(quote.total) ~ ".", "Yes, accept") }}
{{ confirmation("decline", "Decline this quote?", atelier.name ~ " will be told. You can’t accept it afterwards.", "Yes, decline") }}
{% endif %}
