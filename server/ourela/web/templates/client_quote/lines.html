<table class="quote-lines">
  <thead>
    <tr><th>{{ _("Item") }}</th><th>{{ _("Qty") }}</th><th>{{ _("Unit price") }}</th><th>{{ _("Amount") }}</th></tr>
  </thead>
  <tbody>
    {% for line in lines %}
    {# The page's cover is not repeated beside its line. #}
    {% set is_cover = loop.first and cover_url is defined and cover_url %}
    <tr{% if line.photo_url in images and not is_cover %} class="has-photo"{% endif %}>
      <td class="quote-item">
        {% if line.photo_url in images %}<img class="quote-thumbnail{{ ' paper-only' if is_cover }}" src="{{ images[line.photo_url] }}" alt="">{% endif %}
        <p class="quote-description" dir="auto">{{ line.description }}</p>
        {% if line.details %}<p class="quote-details" dir="auto">{{ line.details }}</p>{% endif %}
      </td>
      <td class="quote-quantity{{ ' paper-only' if line.qty == 1 }}">{{ format_number(line.qty) }}</td>
      <td class="quote-unit-price{{ ' paper-only' if line.qty == 1 }}">{{ format_money(line.unit_price) }}</td>
      <td class="quote-amount">{{ format_money(line.amount) }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
