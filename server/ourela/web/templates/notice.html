{% extends "base.html" %}
{% from "macros.html" import empty_state %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<div class="centered">{{ empty_state(icon, title, message, heading="h1") }}</div>
{% endblock %}
