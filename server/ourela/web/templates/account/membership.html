{% extends "base.html" %}
{% from "macros.html" import brand, headline, icon, operator_contact %}
{% set modules = {
  "pricing": ("scissors", _("Pricing"), _("Know what each piece costs to make")),
  "quotes": ("file-text", _("Quotes"), _("Send a PDF or a link your client can accept")),
  "orders": ("package", _("Orders"), _("Follow due dates and payments")),
  "community": ("messages-square", _("Community"), _("Chat, files and a catalog of ideas")),
  "academy": ("graduation-cap", _("Academy"), _("Short courses from working makers")),
  "network": ("store", _("Network"), _("Your own public showcase")),
} %}
{% block title %}{{ _("Membership") }}{% endblock %}
{% block content %}
{{ brand() }}
{{ headline(_("One membership\nfor your whole atelier")) }}
<p class="secondary inset">{{ _("{operator} opens each account by invitation. Your plan decides which tools you have, and changing it never deletes your work.", operator=operator.name) }}</p>
{% for plan in plans %}
<section class="card stack">
  <div>
    <h2 class="heading">{{ plan.name }}</h2>
    {% if plan.description %}<p class="secondary">{{ plan.description }}</p>{% endif %}
  </div>
  <ul class="stack plain-list">
    {% for module, (icon_name, name, summary) in modules.items() if module in plan.modules %}
    <li class="media-row">
      <span class="icon-circle">{{ icon(icon_name) }}</span>
      <span><strong>{{ name }}</strong><br><span class="small secondary">{{ summary }}</span></span>
    </li>
    {% endfor %}
  </ul>
</section>
{% endfor %}
{{ operator_contact(operator, _("To join, renew or change your plan, contact {operator}.", operator=operator.name) if may_invite_purchase else _("Questions about your account? Contact {operator}.", operator=operator.name)) }}
<p class="link-row"><a href="/rules">{{ _("Community rules") }}</a><a href="/privacy">{{ _("Privacy") }}</a></p>
{% endblock %}
