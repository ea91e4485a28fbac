{# A group of a `dl.quote-facts`. Needs `recipient_label`. #}
{% if sale.client_name %}
<div class="quote-client">
  <dt>{{ recipient_label }}</dt>
  <dd class="quote-name"><bdi>{{ sale.client_name }}</bdi></dd>
  {% if sale.client_contact %}<dd class="secondary">{{ sale.client_contact }}</dd>{% endif %}
</div>
{% endif %}
