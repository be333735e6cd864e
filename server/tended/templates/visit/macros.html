{% macro format_label(tracker) -%}
{{ tracker.name }}{% if tracker.subject_name %} · {{ tracker.subject_name }}{% endif %}
{%- endmacro %}

{% macro format_value(entry, tracker) -%}
{% if entry.value_number is not none %}
{{- entry.value_number | format_number }}{% if tracker.unit %}&nbsp;{{ tracker.unit }}{% endif %}
{% elif entry.value_bool is not none %}
{{- _("Yes") if entry.value_bool else _("No") -}}
{% else %}
{{- entry.value_text or "" -}}
{% endif %}
{%- endmacro %}

{% macro render_submitted_fields() %}
{% for name, value in request.form.items() %}
<input type="hidden" name="{{ name }}" value="{{ value }}" />
{% endfor %}
{% endmacro %}

{% macro render_submit_failure() %}
<p class="banner warning" role="alert" data-submit-failure hidden>
  {{ render_icon("cloud-off") }}
  {{ _("Tended didn’t answer. Check your connection and try again.") }}
</p>
{% endmacro %}
