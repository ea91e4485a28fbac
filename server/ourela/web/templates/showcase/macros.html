{% from "macros.html" import headline %}

{% macro link_preview(title, description, page_url, image_url) -%}
<meta name="description" content="{{ description | truncate(200) }}">
<link rel="canonical" href="{{ page_url }}">
<meta property="og:type" content="website">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ description | truncate(200) }}">
<meta property="og:url" content="{{ page_url }}">
{% if image_url %}
<meta property="og:image" content="{{ image_url }}?size=link-preview">
<meta property="og:image:type" content="image/jpeg">
{% endif %}
<meta name="twitter:card" content="{{ "summary_large_image" if image_url else "summary" }}">
{%- endmacro %}

{% macro atelier_heading(showcase) -%}
{% if showcase.headline %}
{{ headline(showcase.name ~ "\n" ~ showcase.headline.rstrip(".")) }}
{% else %}
<h1 class="display">{{ showcase.name }}</h1>
{% endif %}
{%- endmacro %}
