{% extends "back_office/layout.html" %}
{% set back_path = "/admin/members/import" %}
{% set path = "/admin/members/import/" ~ job.id %}
{% set meaning_names = {
  "name": _("Name"), "surname": _("Surname"), "email": _("Email"), "username": _("Username"),
  "plan": _("Plan"), "paid_until": _("Paid until"), "": _("Leave out"),
} %}
{% block title %}{{ _("Check columns") }}{% endblock %}
{% block overline %}{{ job.file_name }}{% endblock %}
{% block content %}
{% if problem %}<p class="notice danger office-form" role="alert">{{ problem }}</p>{% endif %}
{% if layout.sheet_names | length > 1 %}
<nav class="chips" aria-label="{{ _("Sheets") }}">
  {% for name in layout.sheet_names %}
  <a href="{{ path }}?sheet={{ loop.index0 }}"{% if loop.index0 == layout.sheet_index %} aria-current="true"{% endif %}>{{ name }}</a>
  {% endfor %}
</nav>
{% endif %}
<form action="{{ path }}/preview" class="stack office-form">
  <input type="hidden" name="sheet" value="{{ layout.sheet_index }}">
  {% if options.encoding %}<input type="hidden" name="encoding" value="{{ options.encoding }}">{% endif %}
  <div class="rows">
    {% for index in range(layout.table.column_count) %}
    <div class="row">
      <label class="row-text" for="column-{{ index }}">
        <strong>{{ layout.table.get_heading(index) }}</strong>
        <span class="small secondary one-line">{% for cell in layout.table.list_samples(index)[:3] %}{{ format_cell(cell) }}{{ " · " if not loop.last }}{% endfor %}</span>
      </label>
      <div class="field row-choice">
        <select id="column-{{ index }}" name="column">
          {% for value, name in meaning_names.items() %}
          <option value="{{ value }}"{% if value == (layout.columns[index] | default("", true)) %} selected{% endif %}>{{ name }}</option>
          {% endfor %}
        </select>
      </div>
    </div>
    {% endfor %}
  </div>
  <div class="card stack">
    <div class="field">
      <label for="plan">{{ _("Plan for new members whose row has none") }}</label>
      <select id="plan" name="plan">
        {% for plan in plans %}<option value="{{ plan.id }}"{% if plan.id == options.plan_id %} selected{% endif %}>{{ plan.name }}</option>{% endfor %}
      </select>
    </div>
    {% if ambiguous_date %}
    <div class="field">
      <label for="date-order">{{ _("How to read “{text}”", text=ambiguous_date) }}</label>
      <select id="date-order" name="date_order" required>
        {% for value, name in [("", _("Choose")), ("day_first", _("Day, then month")), ("month_first", _("Month, then day"))] %}
        <option value="{{ value }}"{% if value == options.date_order %} selected{% endif %}>{{ name }}</option>
        {% endfor %}
      </select>
    </div>
    {% endif %}
    <div class="button-row"><button class="button">{{ ngettext("Preview {count} person", "Preview {count} people", layout.table.rows | length) }}</button></div>
  </div>
</form>
{% if layout.is_text %}
<details class="card office-form"{% if options.encoding %} open{% endif %}>
  <summary>{{ _("Do the letters look wrong? Try another encoding.") }}</summary>
  <nav class="chips encodings" aria-label="{{ _("Encoding") }}">
    {% for encoding in encodings %}<a href="{{ path }}?encoding={{ encoding }}"{% if encoding == options.encoding %} aria-current="true"{% endif %}>{{ encoding }}</a>{% endfor %}
  </nav>
</details>
{% endif %}
{% endblock %}
