<!doctype html>
<html lang="{{ get_locale().language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Tended</title>
    <link rel="icon" href="{{ url_for('static', filename='mark.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='base.css') }}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block header %}
    <header class="brand">
      <img src="{{ url_for('static', filename='mark.svg') }}" alt="" width="32" height="32" />
      Tended
    </header>
    {% endblock %}
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
