{% macro date_row(day, title, time=none, calendar_url=none) %}
<li>
  <time class="order-day" datetime="{{ day }}"><b>{{ format_date_part(day, "d") }}</b> {{ format_date_part(day, "MMM").rstrip(".") }}</time>
  <div>
    <span class="order-row-title" dir="auto">{{ title }}</span>
    <span class="small secondary">{{ format_date_part(day, "EEEE") | capitalize }}{% if day.year != today.year %}, {{ day.year }}{% endif %}{% if time is not none %}, {{ format_time(time) }}{% endif %}</span>
  </div>
  {% if calendar_url %}<a href="{{ calendar_url }}" aria-label="{{ _("Calendar") }}: {{ title }}">{{ _("Calendar") }}</a>{% endif %}
</li>
{% endmacro %}
{% macro appointment_rows(items) %}
{% for item in items %}{{ date_row(item.starts_on, item.title, item.start_time, "/q/%s/dates/%s.ics" % (sale.link_token, item.id)) }}{% endfor %}
{% endmacro %}
<section class="quote-note screen-only">
  <h2 class="overline">{{ _("Dates") if is_in_progress and sale.due_date < today else _("Coming up") }}</h2>
  <ul class="order-rows order-dates">
    {{ appointment_rows(appointments | selectattr("starts_on", "le", sale.due_date)) }}
    {% if is_in_progress %}{{ date_row(sale.due_date, _("Delivery")) }}{% endif %}
    {{ appointment_rows(appointments | selectattr("starts_on", "gt", sale.due_date)) }}
  </ul>
</section>
