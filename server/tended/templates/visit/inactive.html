{% extends "visit/base.html" %}
{% block title %}{{ _("This link is no longer active") }}{% endblock %}
{% block content %}
<div class="notice">
  <span class="icon-circle">{{ render_icon("unlink") }}</span>
  <h1 tabindex="-1" autofocus>{{ _("This link is no longer active") }}</h1>
  <p class="secondary">{{ _("Ask the person who sent it for a new one. What you logged earlier is saved.") }}</p>
</div>
{% endblock %}
