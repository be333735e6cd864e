{% extends "visit/base.html" %}
{% from "visit/macros.html" import render_submit_failure, render_submitted_fields with context %}
{% block title %}{{ _("That didn’t work") }}{% endblock %}
{% block content %}
<form class="notice" method="post" action="{{ request.path }}">
  <span class="icon-circle">{{ render_icon("cloud-off") }}</span>
  <h1 tabindex="-1" autofocus>{{ _("That didn’t work") }}</h1>
  {% if is_retryable and request.method == "POST" %}
  {{ render_submitted_fields() }}
  <p class="secondary">{{ _("What you typed is kept. Wait a minute and try again.") }}</p>
  {{ render_submit_failure() }}
  <button class="button">{{ _("Try again") }}</button>
  {% else %}
  <p class="secondary">{{ _("Wait a minute and try again.") }}</p>
  <a class="button" href="{{ request.path }}">{{ _("Try again") }}</a>
  {% endif %}
</form>
{% endblock %}
