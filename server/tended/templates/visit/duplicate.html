{% extends "visit/base.html" %}
{% from "visit/macros.html" import format_label, render_submit_failure, render_submitted_fields with context %}
{% block title %}{{ format_label(tracker) }}{% endblock %}
{% block content %}
<form class="notice {{ tracker.color.name | lower }}" method="post" action="{{ request.path }}">
  <input type="hidden" name="logAnyway" value="true" />
  {{ render_submitted_fields() }}
  <span class="icon-circle">{{ render_icon(tracker.icon) }}</span>
  <h1 tabindex="-1" autofocus>{{ _("%(name)s logged this %(age)s", name=entry | format_author, age=entry.occurred_at | format_age) }}</h1>
  <p class="secondary">
    {{ format_label(tracker) }}: {{ entry.occurred_at | format_day_and_time(view.timezone) }}<br />
    {{ _("It’s set to at least %(interval)s apart.", interval=tracker.min_interval_minutes | format_interval) }}
  </p>
  {{ render_submit_failure() }}
  <a class="button" href="{{ request.path }}">{{ _("Don’t log") }}</a>
  <button class="button outlined">{{ _("Log anyway") }}</button>
</form>
{% endblock %}
