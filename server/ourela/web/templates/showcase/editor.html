{% extends "base.html" %}
{% from "macros.html" import checkbox, editor_status, editor_support, field, form_errors, form_state, headline, icon, move_buttons, newer_values %}
{% from "back_office/macros.html" import thumbnail %}
{% block title %}{{ _("Edit your showcase") }}{% endblock %}
{% block content %}
{% set is_published = showcase and showcase.is_published %}
{% set is_blocked = showcase and showcase.is_blocked %}
{{ headline(_("Your showcase\nis published") if is_published else _("Your showcase\nis private for now")) }}
{% if is_saved %}<p class="notice success" role="status">{{ _("Saved. Anyone with the link can see it.") if is_published else _("Saved. Only you can see it.") }}</p>{% endif %}
{% if is_blocked and not form.form_errors %}<p class="notice warning">{{ blocked_message }}</p>{% endif %}
{{ form_errors(form) }}
{% if form.errors and not form.form_errors %}<p class="notice danger" role="alert">{{ _("Your edits were not saved.") }} {{ form.errors.values() | map("first") | unique | join(" ") }}</p>{% endif %}
{% if showcase %}
<div class="rows">
  <a class="row" href="/showcase/preview">
    <span class="icon-circle">{{ icon("eye") }}</span>
    <span class="row-text"><strong>{{ _("Preview the saved page") }}</strong><span class="small secondary">{{ url }}</span></span>
    {{ icon("chevron-right") }}
  </a>
</div>
{% endif %}
<form method="post" action="/showcase/edit" class="stack" enctype="multipart/form-data" data-editor>
  {{ form_state(form) }}
  {{ field(form.name) }}
  {{ field(form.headline) }}
  {{ field(form.introduction) }}
  {{ field(form.city) }}
  {{ field(form.lead_time) }}
  {{ field(form.contact) }}
  {{ field(form.cover) }}
  {% if showcase and showcase.cover_id %}
  <img class="editor-cover" src="/showcase/preview/images/{{ showcase.cover_id }}?size=cover-800" alt="{{ _("The current image") }}">
  {{ checkbox(form.remove_cover) }}
  {% endif %}
  {{ newer_values(form) }}

  <h2 class="overline inset">{{ _("Products · up to {limit}", limit=product_limit) }}</h2>
  {% for error in form.product_ids.errors + form.priced_product_ids.errors %}<p class="field-error inset">{{ icon("circle-alert") }}{{ error }}</p>{% endfor %}
  {% if products %}
  <div class="rows">
    {% for product in products %}
    <div class="row product-choice" data-sortable>
      <label class="checkbox row-text">
        <input type="checkbox" name="product_ids" value="{{ product.id }}"{% if product.id in (form.product_ids.data or []) %} checked{% endif %}>
        {{ thumbnail(product.photo_id | upload_url, "scissors") }}
        <span class="row-text"><strong>{{ product.name }}</strong><span class="small secondary">{{ product.selling_price | money(caller.currency, caller.locale) if product.selling_price else _("Price on request") }}</span></span>
      </label>
      <div class="row-controls">
        <label class="checkbox">
          <input type="checkbox" name="priced_product_ids" value="{{ product.id }}" aria-label="{{ _("Show price of {product}", product=product.name) }}"{% if product.id in (form.priced_product_ids.data or []) %} checked{% endif %}>{{ _("Show price") }}
        </label>
        {{ move_buttons(product.name) }}
      </div>
    </div>
    {% endfor %}
  </div>
  <p class="small secondary inset">{{ _("Visitors never see your costs or margins.") }} {{ _("They see each product’s photos and description, which you edit in Pricing.") }}</p>
  {% elif "pricing" in caller.modules %}
  <p class="card secondary">{{ _("Add products in Pricing, then choose here which ones to show.") }}</p>
  {% else %}
  <p class="card secondary">{{ _("Products come from Pricing, which is not part of your plan. Visitors can still ask for a quote.") }}</p>
  {% endif %}

  {# The Enter key presses the first button, which keeps the current state. #}
  <div class="showcase-actions fixed-actions">
    {{ editor_status() }}
    {% if is_published %}
    <button class="button" name="is_published" value="true">{{ _("Save") }}</button>
    <button class="button secondary" formnovalidate>{{ _("Unpublish") }}</button>
    {% else %}
    <button class="button secondary">{{ _("Save draft") }}</button>
    {% if not is_blocked %}<button class="button" name="is_published" value="true">{{ _("Publish") }}</button>{% endif %}
    {% endif %}
  </div>
</form>
{{ editor_support() }}
{% endblock %}
