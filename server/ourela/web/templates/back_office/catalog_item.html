{% extends "back_office/form.html" %}
{% from "macros.html" import field, move_buttons %}
{% from "back_office/macros.html" import thumbnail %}
{% macro file_rows(listed_files, title) %}
{% if listed_files %}
<fieldset class="field">
  <legend>{{ title }}</legend>
  <div class="inset">
    {% for file in listed_files %}
    <div class="row file-row" data-sortable>
      <input type="hidden" name="file_ids" value="{{ file.id }}">
      {{ thumbnail(file.width and file.url, "file-text") }}
      <a class="row-text" href="{{ file.url }}" target="_blank">{{ file.name }}</a>
      <div class="row-controls">
        <label class="checkbox"><input type="checkbox" name="removed_ids" value="{{ file.id }}" aria-label="{{ _("Remove {name}", name=file.name) }}"{% if file.id | string in (form.removed_ids.data or []) %} checked{% endif %}>{{ _("Remove") }}</label>
        {{ move_buttons(file.name) }}
      </div>
    </div>
    {% endfor %}
  </div>
</fieldset>
{% endif %}
{% endmacro %}
{% block fields %}
{{ field(form.title) }}
{{ field(form.category) }}
{{ field(form.description) }}
{{ field(form.link_url) }}
{{ file_rows(files | selectattr("is_image") | list, _("Images")) }}
{{ field(form.images) }}
{{ file_rows(files | rejectattr("is_image") | list, _("Files to download")) }}
{{ field(form.downloads) }}
{% endblock %}
