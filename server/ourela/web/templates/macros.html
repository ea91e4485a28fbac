{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">{% include "icons/" ~ name ~ ".svg" %}</svg>
{%- endmacro %}

{% macro brand() -%}
<p class="brand"><img src="/static/logo.svg" alt="" width="32" height="32">ourela</p>
{%- endmacro %}

{# `text` is a bold line and a light line, separated by a line feed. #}
{% macro headline(text) -%}
{% set bold_line, light_line = text.rsplit("\n", 1) %}
<h1 class="display">{{ bold_line }} <span class="display-light">{{ light_line }}{% if light_line[-1:] not in "!?…" %}<span class="display-stop">.</span>{% endif %}</span></h1>
{%- endmacro %}

{% macro empty_state(icon_name, title, message, heading="h2") -%}
<div class="empty-state">
  <span class="stitched-circle">{{ icon(icon_name) }}</span>
  <{{ heading }} class="heading">{{ title }}</{{ heading }}>
  <p class="secondary">{{ message }}</p>
</div>
{%- endmacro %}

{# A WTForms field with its label, hint and errors. Extra arguments become attributes. #}
{% macro field(form_field) -%}
{% set attributes = dict(kwargs, **{"aria-describedby": form_field.id ~ "-help", "aria-invalid": "true" if form_field.errors else "false"}) %}
<div class="field">
  {{ form_field.label }}
  {{ form_field(**attributes) }}
  <div id="{{ form_field.id }}-help">
    {% for error in form_field.errors %}
    <p class="field-error">{{ icon("circle-alert") }}{{ error }}</p>
    {% else %}
    {% if form_field.description %}<p class="small secondary">{{ form_field.description }}</p>{% endif %}
    {% endfor %}
  </div>
</div>
{%- endmacro %}

{% macro checkbox(form_field) -%}
<div class="field">
  <label class="checkbox">{{ form_field() }}<span>{{ form_field.label.text }}</span></label>
  {% for error in form_field.errors %}<p class="field-error">{{ icon("circle-alert") }}{{ error }}</p>{% endfor %}
</div>
{%- endmacro %}

{# Inside a `[data-sortable]` row of a `form[data-editor]`, which posts its rows in their order. #}
{% macro move_buttons(name) -%}
<button type="button" class="move-button" data-move="up" aria-label="{{ _("Move {title} up", title=name) }}">{{ icon("arrow-up") }}</button>
<button type="button" class="move-button" data-move="down" aria-label="{{ _("Move {title} down", title=name) }}">{{ icon("arrow-down") }}</button>
{%- endmacro %}

{# The hidden values of a PageForm. #}
{% macro form_state(form) -%}
<input type="hidden" name="submission_id" value="{{ form.submission_id }}">
<input type="hidden" name="baseline" value="{{ form.baseline | urlencode }}">
{%- endmacro %}

{# The stored text of each field that was also changed elsewhere. #}
{% macro newer_values(form) -%}
{% for name, value in form.conflicts.items() if value and form[name].type in ("StringField", "TextAreaField") %}
<details class="notice"><summary>{{ _("{field}: see the newer version", field=form[name].label.text) }}</summary><p class="newer-value">{{ value }}</p></details>
{% endfor %}
{%- endmacro %}

{% macro form_errors(form) -%}
{% for error in form.form_errors %}<p class="notice danger" role="alert">{{ error }}</p>{% endfor %}
{%- endmacro %}

{# Inside a `form[data-editor]`: where `editor-form.js` shows an upload's progress and a failure. #}
{% macro editor_status() -%}
<progress class="upload-progress" aria-label="{{ _("Upload") }}" hidden></progress>
<p class="notice danger" role="alert" data-failure data-network-message="{{ _("We couldn’t reach Ourela. Check your connection and try again.") }}" data-server-message="{{ _("Ourela can’t do that right now. Please try again.") }}" data-size-message="{{ _("That is larger than the {limit} MB limit, so it wasn’t added.", limit="%limit%") }}" hidden></p>
{%- endmacro %}

{# After a `form[data-editor]`: its script, and the question before its edits are discarded. #}
{% macro editor_support() -%}
<script type="module" src="/static/editor-form.js"></script>
<dialog id="discard-dialog" class="dialog" aria-labelledby="discard-title">
  <form method="dialog" class="stack">
    <h2 id="discard-title" class="heading">{{ _("Discard your changes?") }}</h2>
    <p class="secondary">{{ _("What you changed here hasn’t been saved.") }}</p>
    <button class="button secondary">{{ _("Keep editing") }}</button>
    <button class="button danger" value="discard">{{ _("Discard") }}</button>
  </form>
</dialog>
{%- endmacro %}

{% macro operator_contact(operator, lead) -%}
<section class="card stack">
  <p><strong>{{ lead }}</strong></p>
  {% if operator.contact_email %}
  <a class="contact-link" href="mailto:{{ operator.contact_email }}">{{ icon("mail") }}{{ operator.contact_email }}</a>
  {% endif %}
  {% if operator.contact_phone %}
  <a class="contact-link" href="tel:{{ operator.contact_phone | replace(' ', '') }}">{{ icon("phone") }}{{ operator.contact_phone }}</a>
  {% endif %}
  {% if not operator.contact_email and not operator.contact_phone %}
  <p class="secondary">{{ _("Speak to the person who runs your community.") }}</p>
  {% endif %}
</section>
{%- endmacro %}
