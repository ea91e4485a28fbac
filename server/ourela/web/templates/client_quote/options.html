{% set is_open = is_page and status == "sent" %}
<section class="quote-note">
  <h2 class="overline">{{ _("Add if you like") if is_open else _("Optional, not in the total") }}</h2>
  <div class="quote-sheet quote-options">
    {% for line in options %}
    <label class="quote-option">
      <input type="checkbox" form="answer" name="selectedItemIds" value="{{ line.id }}" autocomplete="off"{{ " checked" if line.id in selected_ids }}{{ " disabled" if not is_open }}>
      {% if line.photo_url in images %}<img class="quote-thumbnail" src="{{ images[line.photo_url] }}" alt="">{% endif %}
      <span class="quote-option-text">
        <span class="quote-description" dir="auto">{{ line.description }}</span>
        {% if line.details %}<span class="quote-details" dir="auto">{{ line.details }}</span>{% endif %}
        {% if line.qty != 1 %}<span class="quote-details">{{ format_number(line.qty) }} × {{ format_money(line.unit_price) }}</span>{% endif %}
      </span>
      <span class="quote-amount">{{ format_money(line.amount) }}</span>
    </label>
    {% endfor %}
  </div>
  {% if is_open %}
  <div id="selection-error" class="notice warning screen-only" role="alert" hidden>{{ _("The total couldn’t be updated. Check your connection and try again.") }}</div>
  <noscript><button class="button secondary screen-only" form="answer" formmethod="get">{{ _("Update the total") }}</button></noscript>
  {% endif %}
</section>
