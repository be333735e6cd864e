{% extends "base.html" %}
{% block title %}{{ _("Join a nest") }}{% endblock %}
{% block content %}
<h1>{{ _("You’re invited to a nest") }}</h1>
<p class="secondary">{{ _("See who fed, walked and watered, and add what you did.") }}</p>
<a class="button" href="tended://join/{{ code | urlencode }}">{{ _("Join in Tended") }}</a>
<section class="card">
  <h2>{{ _("Or type this invite code") }}</h2>
  <p class="code">{{ formatted_code }}</p>
  <p class="secondary">{{ _("Install Tended, sign in and choose to join a nest. The code works once.") }}</p>
</section>
{% endblock %}
