{% extends "base.html" %}
{% from "macros.html" import headline, operator_contact %}
{% block title %}{{ _("Privacy") }}{% endblock %}
{% block content %}
{{ headline(_("Your data\nstays yours")) }}
<article class="card prose">
  <h2>{{ _("What is stored") }}</h2>
  <p>{{ _("{operator} stores your profile, the supplies, products, stock, clients, quotes, orders and expenses you enter, your messages and files, your progress in courses, and the last day you used the app. Location details are removed from the photos and videos you add.", operator=operator.name) }}</p>
  <h2>{{ _("Who sees it") }}</h2>
  <p>{{ _("Other members see your name, your photo, your card, what you post in a chat with them, and the events you are going to. Your costs, earnings and notes on clients are shown to you alone. Administrators see your profile, when you last used the app, and which news you read. A moderator sees a direct message only if it is reported. Clients see the quotes and orders you send them, and anyone can see your showcase once you publish it.") }}</p>
  <h2>{{ _("Outside services") }}</h2>
  <p>{{ _("When the app crashes, a technical report may go to Firebase Crashlytics. It holds none of your account details or content. There is no advertising and no tracking, and the addresses of showcase visitors are not stored.") }}</p>
  <h2>{{ _("Taking it with you, or deleting it") }}</h2>
  <p>{{ _("In the app’s Settings, “Export my data” gives you a copy of your records and files. “Request data deletion” closes your account at once and erases it after 7 days.") }}</p>
  <p><a href="/request-deletion">{{ _("Request deletion without the app") }}</a></p>
</article>
{{ operator_contact(operator, _("Questions about your data? Contact {operator}.", operator=operator.name)) }}
{% endblock %}
