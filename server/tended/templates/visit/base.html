{% extends "base.html" %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('static', filename='tracker_colors.css') }}" />
<link rel="stylesheet" href="{{ url_for('static', filename='visit.css') }}" />
<link rel="stylesheet" href="{{ url_for('static', filename='visit_form.css') }}" />
<script type="module" src="{{ url_for('static', filename='visit.js') }}"></script>
{% endblock %}
