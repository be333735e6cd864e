{% extends "visit/base.html" %}
{% block title %}{{ _("That tracker isn’t here any more") }}{% endblock %}
{% block content %}
<div class="notice">
  <span class="icon-circle">{{ render_icon("archive") }}</span>
  <h1 tabindex="-1" autofocus>{{ _("That tracker isn’t here any more") }}</h1>
  <p class="secondary">{{ _("Your entry wasn’t saved. Tell the person who sent you the link.") }}</p>
  {% if form.value or form.note %}
  <p class="card typed-text">{{ [form.value, form.note] | select | join("\n") }}</p>
  {% endif %}
  <a class="button" href="{{ request.path }}">{{ _("Back to the list") }}</a>
</div>
{% endblock %}
