{% from "macros.html" import icon %}
{% from "back_office/macros.html" import row %}

{# A course or lesson of a paged `result`, with the buttons that reorder it. A search hides them. #}
{% macro ordered_row(page, result, record, path, subtitle, leading) -%}
{% set cursor = page.request.query_params.get("cursor") %}
{% set is_first = record == result.items[0] and not cursor %}
{% set is_last = record == result.items[-1] and not result.next_cursor %}
<div class="ordered-row">
  {% call row(record.title, subtitle, leading, path) %}
  <span class="badge {{ 'success' if record.is_published else 'warning' }}">{{ _("Published") if record.is_published else _("Draft") }}</span>
  {% endcall %}
  {% if not page.request.query_params.get("q") %}
  <form method="post">
    {% for direction, is_disabled in [("up", is_first), ("down", is_last)] %}
    <button class="round-button" formaction="{{ path }}/move?{{ {'direction': direction, 'cursor': cursor or ''} | urlencode }}" aria-label="{{ _("Move {title} up", title=record.title) if direction == "up" else _("Move {title} down", title=record.title) }}"{% if is_disabled %} disabled{% endif %}>{{ icon("arrow-" ~ direction) }}</button>
    {% endfor %}
  </form>
  {% endif %}
</div>
{%- endmacro %}
