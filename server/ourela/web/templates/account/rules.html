{% extends "base.html" %}
{% from "macros.html" import headline, operator_contact %}
{% block title %}{{ _("Community rules") }}{% endblock %}
{% block content %}
{{ headline(_("Community rules\nso everyone feels at home")) }}
<article class="card prose">
  {% if operator.rules %}
  {{ operator.rules | markdown }}
  {% else %}
  <ol>
    <li><strong>{{ _("Be kind.") }}</strong> {{ _("Harassment, hate, threats and sexual content are not tolerated.") }}</li>
    <li><strong>{{ _("Share only what is yours.") }}</strong> {{ _("No paid patterns, charts or photos without their maker’s permission.") }}</li>
    <li><strong>{{ _("Protect your clients.") }}</strong> {{ _("Leave their names, addresses and measurements out.") }}</li>
    <li><strong>{{ _("No spam.") }}</strong> {{ _("Don’t advertise in channels or message members to sell to them.") }}</li>
    <li><strong>{{ _("Tell us.") }}</strong> {{ _("Hold a message to report it. You can also block any member.") }}</li>
  </ol>
  <p>{{ _("Moderators remove what breaks these rules, and may mute or suspend whoever posted it.") }}</p>
  {% endif %}
</article>
{{ operator_contact(operator, _("Something wrong? Contact {operator}.", operator=operator.name)) }}
{% endblock %}
