{% extends "visit/base.html" %}
{% from "visit/macros.html" import format_label, format_value %}
{% block title %}{{ view.nest_name }}{% endblock %}
{% block content %}
<div data-refresh>
  <h1>{{ view.nest_name }}</h1>
  <p>{{ _("You’re logging as %(name)s.", name=view.guest_name) }}</p>
  <p class="caption">{{ _("Link ends: %(time)s", time=view.expires_at | format_day_and_time(view.timezone)) }}</p>
</div>

{% if logged_entry %}
<p class="banner success" role="status">
  {{ render_icon("circle-check") }}
  {{ _("Logged %(age)s: %(tracker)s", age=logged_entry.occurred_at | format_age, tracker=format_label(trackers_by_id[logged_entry.tracker_id])) }}
</p>
{% endif %}

{% if view.trackers %}
<ul class="tiles">
  {% for tracker in view.trackers %}
  {% set entry = latest_entries.get(tracker.id) %}
  <li>
    <a class="tile {{ tracker.color.name | lower }}" href="?tracker={{ tracker.id }}">
      <span class="tile-name">{{ render_icon(tracker.icon) }}{{ format_label(tracker) }}</span>
      <span>
        {% if entry %}
        <strong>{{ entry.occurred_at | format_age }}</strong>
        <span class="caption single-line">{{ [entry | format_author | e, format_value(entry, tracker)] | select | join(" · ") }}</span>
        {% else %}
        <span class="caption">{{ _("Not in the last 24 hours") }}</span>
        {% endif %}
      </span>
      <span class="round-action" role="img" aria-label="{{ _('Log') }}">{{ render_icon("plus") }}</span>
    </a>
  </li>
  {% endfor %}
</ul>

<h2>{{ _("Last 24 hours") }}</h2>
{% if listed_entries %}
<ul class="entries">
  {% for entry in listed_entries %}
  {% set tracker = trackers_by_id[entry.tracker_id] %}
  <li class="{{ tracker.color.name | lower }}">
    <span class="icon-circle">{{ render_icon(tracker.icon) }}</span>
    <div>
      <p class="entry-title">
        {{ format_label(tracker) }}
        {% if not entry.value_text %}<span class="value">{{ format_value(entry, tracker) }}</span>{% endif %}
      </p>
      {% if entry.value_text %}<p class="value typed-text">{{ entry.value_text }}</p>{% endif %}
      <p class="caption">{{ entry | format_author }} · {{ entry.occurred_at | format_day_and_time(view.timezone) }}</p>
      {% if entry.note %}<p class="note typed-text">{{ entry.note }}</p>{% endif %}
    </div>
  </li>
  {% endfor %}
</ul>
{% if listed_entries | length < view.entries | length %}
<a class="button outlined" href="?all">{{ _("Show all %(count)s", count=view.entries | length | format_number) }}</a>
{% endif %}
{% else %}
<p class="card secondary">{{ _("Nothing yet. Tap a tile above when you’ve done it.") }}</p>
{% endif %}
{% else %}
<section class="card">
  <h2>{{ _("Nothing to log right now") }}</h2>
  <p class="secondary">{{ _("The trackers of this link are archived. Ask the person who sent it for a new one.") }}</p>
</section>
{% endif %}

<footer>
  <p class="caption">{{ _("Updated %(time)s", time=now | format_day_and_time(view.timezone)) }}<br />{{ view.timezone | format_zone }}</p>
  <a href="{{ request.path }}">{{ _("Refresh") }}</a>
  <a href="tended://visit/{{ token | urlencode }}">{{ _("Open in the app") }}</a>
</footer>
{% endblock %}
