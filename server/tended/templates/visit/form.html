{% extends "visit/base.html" %}
{% from "visit/macros.html" import format_label, format_value, render_submit_failure %}

{% macro link_error(field_name) %}
{% if field_name in errors %}aria-invalid="true" aria-describedby="{{ field_name }}-error"{% endif %}
{% endmacro %}

{% macro render_error(field_name) %}
{% if field_name in errors %}<p class="error" id="{{ field_name }}-error" role="alert">{{ errors[field_name] }}</p>{% endif %}
{% endmacro %}

{% block title %}{{ format_label(tracker) }}{% endblock %}
{% block header %}{% endblock %}
{% block content %}
<form class="{{ tracker.color.name | lower }}" method="post" action="{{ request.path }}">
  <input type="hidden" name="entryId" value="{{ form.entry_id }}" />
  <input type="hidden" name="trackerId" value="{{ tracker.id }}" />
  <header>
    <span class="icon-circle">{{ render_icon(tracker.icon) }}</span>
    <div>
      <h1>{{ format_label(tracker) }}</h1>
      <p class="caption">
        {% if latest_entry %}
        {{ _("Last: %(name)s, %(age)s", name=latest_entry | format_author, age=latest_entry.occurred_at | format_age) }}
        {% if tracker.kind in ("number", "yesno") %}· {{ format_value(latest_entry, tracker) }}{% endif %}
        {% else %}
        {{ _("Not in the last 24 hours") }}
        {% endif %}
      </p>
    </div>
    <a class="close" href="{{ request.path }}" aria-label="{{ _('Close') }}" data-discard-question="{{ _('Discard what you typed?') }}">{{ render_icon("x") }}</a>
  </header>

  {% if tracker.kind == "number" %}
  <div class="field">
    <label for="value">{{ _("Amount") }}</label>
    <div class="number-input">
      <input id="value" name="value" value="{{ form.value }}" inputmode="decimal" placeholder="0" autocomplete="off" autofocus {{ link_error("value") }} />
      {% if tracker.unit %}<span>{{ tracker.unit }}</span>{% endif %}
    </div>
    {{ render_error("value") }}
  </div>
  {% elif tracker.kind == "text" %}
  <div class="field">
    <label for="value">{{ _("What happened?") }}</label>
    <textarea id="value" name="value" rows="2" autofocus {{ link_error("value") }}>{{ form.value }}</textarea>
    {{ render_error("value") }}
  </div>
  {% elif tracker.kind == "yesno" %}
  <fieldset class="field" {{ link_error("value") }}>
    <legend>{{ _("Answer") }}</legend>
    <div class="choices answers">
      {% for value, text in (("yes", _("Yes")), ("no", _("No"))) %}
      <label><input type="radio" name="value" value="{{ value }}" {{ "checked" if form.value == value }} /><span>{{ text }}</span></label>
      {% endfor %}
    </div>
    {{ render_error("value") }}
  </fieldset>
  {% endif %}

  <fieldset class="field">
    <legend>{{ _("When") }}</legend>
    <div class="choices">
      {% for minutes in minutes_ago_choices %}
      <label><input type="radio" name="minutesAgo" value="{{ minutes }}" {{ "checked" if form.minutes_ago == minutes }} /><span>{{ _("%(interval)s ago", interval=minutes | format_interval) if minutes else _("Now") }}</span></label>
      {% endfor %}
    </div>
  </fieldset>

  <div class="field">
    <label for="note">{{ _("Note (optional)") }}</label>
    <textarea id="note" name="note" rows="2" {{ link_error("note") }}>{{ form.note }}</textarea>
    {{ render_error("note") }}
  </div>

  {{ render_submit_failure() }}
  <button class="button">{{ _("Save") }}</button>
  <p class="caption centered">{{ _("You’re logging as %(name)s. You can’t change an entry later.", name=view.guest_name) }}</p>
</form>
{% endblock %}
