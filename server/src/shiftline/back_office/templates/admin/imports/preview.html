{% extends "admin/layout.html" %}
{% block title %}{{ _("Check the import") }}{% endblock %}
{% block back %}{{ ui.back_link(url_for(".upload_file"), _("Import employees")) }}{% endblock %}
{% block description %}{{ job.file_name }}{% endblock %}
{% block actions %}
{% if preview.errors or not preview.rows %}
{{ ui.link_button(url_for(".upload_file"), _("Upload again"), "upload", "primary") }}
{% else %}
{{ forms.action_button(url_for(".apply_import", import_id=job.id), _("Import"), "check", "primary") }}
{% endif %}
{% endblock %}
{% block content %}
{% if preview.errors %}{{ ui.notice(_("Nothing was saved. Fix these rows in your file and upload it again."), "danger") }}{% endif %}
{% if preview.ignored_columns %}{{ ui.notice(_("These columns are ignored: %(columns)s", columns=preview.ignored_columns | join(", ") | truncate(500))) }}{% endif %}
{% include "admin/imports/counts.html" %}
{% set shown_count = (preview.errors or preview.rows) | length %}
{% set total_count = preview.error_count or preview.outcome_counts["create"] + preview.outcome_counts["update"] %}
<div class="card">
  {% if preview.errors %}
  {% call tables.table(_("Errors"), [_("Row"), _("Column"), _("Value"), _("Problem")]) %}
  {% for error in preview.errors %}
  <tr>
    <td class="nowrap">{{ error.row_number }}</td>
    <td class="nowrap"><strong>{{ labels.FIELDS.get(error.field, "–") }}</strong></td>
    <td>{{ error.value | truncate(60, true) or "–" }}</td>
    <td>{{ translate_error(error.code, error.params) }}</td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% elif preview.rows %}
  {% set names = preview.rows[0].fields | map("first") | list %}
  {% call tables.table(_("Preview"), [_("Row"), _("Status")] + names | map("field_label") | list) %}
  {% for row in preview.rows %}
  <tr>
    <td class="nowrap">{{ row.number }}</td>
    <td>{{ ui.badge(_("Changed"), "active") if row.before else ui.badge(_("New"), "success") }}</td>
    {% for name, value in row.fields %}
    <td class="nowrap">
      {% if row.before and row.before[name] != value %}{% if row.before[name] %}<del>{{ row.before[name] | field_value(name) }}</del> {% endif %}<ins>{{ value | field_value(name) }}</ins>
      {% else %}{{ value | field_value(name) }}{% endif %}
    </td>
    {% endfor %}
  </tr>
  {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("check", _("Nothing to change"), _("Everyone in this file is already stored with the same values."), "success") }}
  {% endif %}
  {% if total_count > shown_count %}<p class="card-footer secondary">{{ _("Showing the first %(shown)s of %(total)s.", shown=shown_count | number, total=total_count | number) }}</p>{% endif %}
</div>
{% endblock %}
