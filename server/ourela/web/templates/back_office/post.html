{% extends "back_office/form.html" %}
{% block overline %}{{ _("Times in {time_zone}", time_zone=page.administrator.time_zone) }}{% endblock %}
{% block before_form %}
{% if page.administrator.time_zone == "UTC" %}
<p class="notice office-form">{{ _("The times that you type here are in UTC.") }} <a href="/admin/members/{{ page.administrator.id }}#time_zone">{{ _("Choose your time zone") }}</a></p>
{% endif %}
{% if report and report.is_published %}
{% set path = "/admin/news/" ~ report.id %}
<div class="button-row">
  <a class="button compact secondary" href="{{ path }}/readers">{{ _("Read by {count}", count=report.read_count) }}</a>
  {% if report.starts_at %}<a class="button compact secondary" href="{{ path }}/readers?going=true">{{ _("Going: {count}", count=report.going_count) }}</a>{% endif %}
  {% if can_cancel %}<a class="button compact danger" href="{{ path }}/cancel">{{ _("Cancel the event") }}</a>{% endif %}
</div>
{% if report.is_cancelled %}<p class="notice office-form">{{ _("This event is cancelled. A new date brings it back.") }}</p>{% endif %}
{% endif %}
{% endblock %}
