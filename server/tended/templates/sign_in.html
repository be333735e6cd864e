{% extends "base.html" %}
{% block title %}{{ _("Sign in") }}{% endblock %}
{% block content %}
<h1>{{ _("Finish signing in") }}</h1>
<p class="secondary">{{ _("Open Tended on this phone and you’re in.") }}</p>
<a class="button" href="tended://sign-in/{{ token | urlencode }}">{{ _("Open Tended") }}</a>
<section class="card">
  <h2>{{ _("Is Tended on another device?") }}</h2>
  <p class="secondary">{{ _("Type the code from the same email into the app there.") }}</p>
</section>
{% endblock %}
