{% extends "base.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
<h1>Finish signing in</h1>
<p class="secondary">Open Tended on this phone and you’re in.</p>
<a class="button" href="tended://sign-in/{{ token | urlencode }}">Open Tended</a>
<section class="card">
  <h2>Is Tended on another device?</h2>
  <p class="secondary">Type the code from the same email into the app there.</p>
</section>
{% endblock %}
