{% extends "base.html" %}
{% from "macros.html" import brand, headline, icon, operator_contact %}
{% set modules = {
  "pricing": ("scissors", "Pricing", "Know what each piece costs to make"),
  "quotes": ("file-text", "Quotes", "Send a PDF or a link your client can accept"),
  "orders": ("package", "Orders", "Follow due dates and payments"),
  "community": ("messages-square", "Community", "Chat, files and a catalog of ideas"),
  "academy": ("graduation-cap", "Academy", "Short courses from working makers"),
  "network": ("store", "Network", "Your own public showcase"),
} %}
{% block title %}Membership{% endblock %}
{% block content %}
{{ brand() }}
{{ headline("One membership", "for your whole atelier") }}
<p class="secondary inset">{{ operator.name }} opens each account by invitation. Your plan decides which tools you have, and changing it never deletes your work.</p>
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
{{ operator_contact(operator, ("To join, renew or change your plan, contact " if may_invite_purchase else "Questions about your account? Contact ") ~ operator.name ~ ".") }}
<p class="link-row"><a href="/rules">Community rules</a><a href="/privacy">Privacy</a></p>
{% endblock %}
