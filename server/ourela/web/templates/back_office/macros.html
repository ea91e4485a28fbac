{% from "macros.html" import empty_state, icon %}

{% macro create_button(path, label) -%}
<a class="button compact" href="{{ path }}">{{ icon("plus") }}{{ label }}</a>
{%- endmacro %}

{% macro search_form(page, label, status=none) -%}
<form class="search" role="search">
  {{ icon("search") }}
  <input type="search" name="q" value="{{ page.request.query_params.get('q', '') }}" placeholder="{{ label }}" aria-label="{{ label }}" maxlength="200">
  {% if status %}<input type="hidden" name="status" value="{{ status }}">{% endif %}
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
{{ empty_state("search", "Nothing matches", "We found nothing for “" ~ query ~ "”.") if query else empty_state(icon_name, title, message) }}
{%- endmacro %}

{% macro page_links(page, result) -%}
{% set url = page.request.url.remove_query_params(["cursor", "notice"]) %}
{% set has_cursor = "cursor" in page.request.query_params %}
{% if has_cursor or result.next_cursor %}
<nav class="link-row" aria-label="Pages">
  {% if has_cursor %}<a href="?{{ url.query }}">First page</a>{% endif %}
  {% if result.next_cursor %}<a href="?{{ url.include_query_params(cursor=result.next_cursor).query }}">Next page</a>{% endif %}
</nav>
{% endif %}
{%- endmacro %}

{% macro deletion_actions(deletion) -%}
<form method="post" action="/admin/deletions/{{ deletion.id }}/cancel" class="button-row">
  <button class="button compact secondary">Cancel deletion</button>
  <a class="button compact danger" href="/admin/deletions/{{ deletion.id }}/erase">Erase now</a>
</form>
{%- endmacro %}

{% macro activity_rows(page, entries) -%}
{% set verbs = {
  "member.invited": "invited",
  "member.link_created": "made a sign-in link for",
  "member.plan_changed": "changed the plan of",
  "member.status_changed": "changed the status of",
  "member.role_changed": "changed the role of",
  "member.profile_changed": "edited the name or email of",
  "member.muted": "muted",
  "member.unmuted": "unmuted",
  "message.removed": "removed a message by",
  "report.dismissed": "dismissed a report about",
  "deletion.cancelled": "cancelled the deletion of",
  "deletion.expedited": "erased the data of",
  "showcase.slug_changed": "changed the showcase address of",
  "showcase.blocked": "unpublished the showcase of",
  "showcase.unblocked": "allowed the showcase of",
  "plan.created": "created a plan",
  "plan.changed": "changed a plan",
  "plan.deleted": "deleted a plan",
} %}
<div class="rows">
  {% for entry in entries %}
  {{ row(
    [entry.actor_name, verbs.get(entry.action, entry.action), entry.subject_name] | select | join(" "),
    [page.format_time(entry.created_at), entry.detail] | select | join(" · "),
    avatar(entry.actor_name)
  ) }}
  {% endfor %}
</div>
{%- endmacro %}
