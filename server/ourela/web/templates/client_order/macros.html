{% from "macros.html" import icon %}

{% macro copy_button(label, text, variant="") -%}
<button class="button {{ variant }} screen-only" type="button" data-copy="{{ text }}" data-done-label="{{ _("Copied") }}" data-failed-label="{{ _("Select the text to copy it") }}">
  {{ icon("copy") }}<span aria-live="polite">{{ label }}</span>
</button>
{%- endmacro %}
