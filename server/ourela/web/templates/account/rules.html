{% extends "base.html" %}
{% from "macros.html" import headline, operator_contact %}
{% block title %}Community rules{% endblock %}
{% block content %}
{{ headline("Community rules", "so everyone feels at home") }}
<article class="card prose">
  {% if operator.rules %}
  {{ operator.rules | markdown }}
  {% else %}
  <ol>
    <li><strong>Be kind.</strong> Harassment, hate, threats and sexual content are not tolerated.</li>
    <li><strong>Share only what is yours.</strong> No paid patterns, charts or photos without their maker’s permission.</li>
    <li><strong>Protect your clients.</strong> Leave their names, addresses and measurements out.</li>
    <li><strong>No spam.</strong> Don’t advertise in channels or message members to sell to them.</li>
    <li><strong>Tell us.</strong> Hold a message to report it. You can also block any member.</li>
  </ol>
  <p>Moderators remove what breaks these rules, and may mute or suspend whoever posted it.</p>
  {% endif %}
</article>
{{ operator_contact(operator, "Something wrong? Contact " ~ operator.name ~ ".") }}
{% endblock %}
