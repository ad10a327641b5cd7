{% extends "admin/layout.html" %}
{% block title %}{{ _("Shifts") }}{% endblock %}
{% block description %}{{ _("The working times that you put on the roster.") }}{% endblock %}
{% block actions %}
{% if styles %}{{ ui.link_button(url_for("admin.roster.apply_pattern"), _("Fill the roster"), "calendar") }}{% endif %}
{{ ui.link_button(url_for(".edit_shift"), _("New shift"), "plus", "primary") }}
{% endblock %}
{% block content %}
<div class="card">
  {% if styles %}
  {% call tables.table(_("Shifts"), [labels.FIELDS.name, _("Starts"), _("Ends"), _("Unpaid break"), _("Grace (minutes)"), None]) %}
  {% for style in styles %}
  {% set shift = style.shift %}
  <tr>
    <td><div class="identity">{{ ui.shift_code(style) }}<strong>{{ shift.name }}</strong></div></td>
    <td class="nowrap">{{ shift.start.strftime("%H:%M") }}</td>
    <td class="nowrap">{{ shift.end.strftime("%H:%M") }} {{ ui.badge(_("Next day")) if shift.end <= shift.start }}</td>
    <td class="nowrap">{{ shift.break_start.strftime("%H:%M") ~ " – " ~ shift.break_end.strftime("%H:%M") if shift.break_start else "–" }}</td>
    <td>{{ shift.grace_minutes }}</td>
    <td><div class="row row-actions">{{ tables.edit_link(url_for(".edit_shift", shift_id=shift.id), shift.name) }}</div></td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% else %}{{ ui.no_shifts() }}{% endif %}
</div>
{% endblock %}
