{% extends "showcase/layout.html" %}
{% from "macros.html" import headline, icon %}
{% block title %}{{ _("Contact {atelier}", atelier=showcase.name) }}{% endblock %}
{% block head %}<script src="/static/visit-beacon.js" data-url="{{ path }}/visits/contact_clicks" defer></script>{% endblock %}
{% block content %}
{{ headline(_("Get in touch\nAsk anything")) }}
{% if showcase.contact %}
<section class="card stack">
  <p class="showcase-text heading">{{ showcase.contact }}</p>
  {% set actions = {"call": ("phone", _("Call")), "whatsapp": ("message-circle", _("WhatsApp")), "mail": ("mail", _("Send an email")), "website": ("globe", _("Open the link"))} %}
  {% for link in links %}
  {% set icon_name, label = actions[link.kind] %}
  <a class="button contact-button{% if not loop.first %} secondary{% endif %}" href="{{ link.url }}" rel="nofollow ugc">{{ icon(icon_name) }}<span>{{ label }}<span class="small">{{ link.address }}</span></span></a>
  {% endfor %}
</section>
{% endif %}
<a class="button secondary" href="{{ path }}/request">{{ _("Request a quote") }}</a>
{% endblock %}
