{% from "macros.html" import empty_state, icon %}

{% macro create_button(path, label) -%}
<a class="button compact" href="{{ path }}">{{ icon("plus") }}{{ label }}</a>
{%- endmacro %}

{# Carries these parameters of the current address through a GET form. #}
{% macro kept_parameters(page, names) -%}
{% for name in names if page.request.query_params.get(name) %}
<input type="hidden" name="{{ name }}" value="{{ page.request.query_params[name] }}">
{% endfor %}
{%- endmacro %}

{# A link that sets the parameter `name` of the current address, or removes it for no `value`. #}
{% macro filter_chip(page, name, value, label, count=none) -%}
{% set url = page.request.url.remove_query_params(["cursor", "notice", name]) %}
{% set is_current = page.request.query_params.get(name, "") == (value or "") | string %}
<a href="?{{ (url.include_query_params(**{name: value}) if value else url).query }}"{% if is_current %} aria-current="true"{% endif %}>{{ label }}{% if count is not none %} <span>{{ format_number(count) }}</span>{% endif %}</a>
{%- endmacro %}

{% macro statistic(label, value, note) -%}
<div class="card statistic"><span class="small secondary">{{ label }}</span><span class="amount">{{ format_number(value) }}</span><span class="small secondary wide-only">{{ note }}</span></div>
{%- endmacro %}

{% macro search_form(page, label, kept_names=[]) -%}
<form class="search" role="search">
  {{ icon("search") }}
  <input type="search" name="q" value="{{ page.request.query_params.get('q', '') }}" placeholder="{{ label }}" aria-label="{{ label }}" maxlength="200">
  {{ kept_parameters(page, kept_names) }}
</form>
{%- endmacro %}

{% macro avatar(name) -%}
<span class="avatar tone-{{ name | length % 4 }}" aria-hidden="true">{{ name | initials }}</span>
{%- endmacro %}

{% macro thumbnail(url, icon_name="image") -%}
{% if url %}<img class="thumbnail" src="{{ url }}/thumbnail" alt="" loading="lazy">{% else %}<span class="thumbnail">{{ icon(icon_name) }}</span>{% endif %}
{%- endmacro %}

{# A row of a `.rows` card. The caller's block fills its right side, or wraps below. #}
{% macro row(title, subtitle=none, leading=none, href=none) -%}
<{{ "a" if href else "div" }} class="row"{% if href %} href="{{ href }}"{% endif %}>
  {{ leading or "" }}
  <div class="row-body">
    <span class="row-text"><strong>{{ title }}</strong>{% if subtitle %}<span class="small secondary">{{ subtitle }}</span>{% endif %}</span>
    {% if caller is defined %}{{ caller() }}{% endif %}
  </div>
  {% if href %}{{ icon("chevron-right") }}{% endif %}
</{{ "a" if href else "div" }}>
{%- endmacro %}

{% macro empty_list(page, icon_name, title, message) -%}
{% set query = page.request.query_params.get("q") %}
{{ empty_state("search", _("Nothing matches"), _("We found nothing for “{query}”.", query=query)) if query else empty_state(icon_name, title, message) }}
{%- endmacro %}

{% macro page_links(page, result) -%}
{% set url = page.request.url.remove_query_params(["cursor", "notice"]) %}
{% set has_cursor = "cursor" in page.request.query_params %}
{% if has_cursor or result.next_cursor %}
<nav class="link-row" aria-label="{{ _("Pages") }}">
  {% if has_cursor %}<a href="?{{ url.query }}">{{ _("First page") }}</a>{% endif %}
  {% if result.next_cursor %}<a href="?{{ url.include_query_params(cursor=result.next_cursor).query }}">{{ _("Next page") }}</a>{% endif %}
</nav>
{% endif %}
{%- endmacro %}

{% macro deletion_actions(deletion) -%}
<form method="post" action="/admin/deletions/{{ deletion.id }}/cancel" class="button-row">
  <button class="button compact secondary">{{ _("Cancel deletion") }}</button>
  <a class="button compact danger" href="/admin/deletions/{{ deletion.id }}/erase">{{ _("Erase now") }}</a>
</form>
{%- endmacro %}

{% macro activity_rows(page, entries) -%}
<div class="rows">
  {% for entry in entries %}
  {{ row(
    page.format_action(entry),
    [page.format_time(entry.created_at), page.format_detail(entry)] | select | join(" · "),
    avatar(entry.actor_name)
  ) }}
  {% endfor %}
</div>
{%- endmacro %}
