{% extends "admin/layout.html" %}
{% block title %}{{ _("Production lines") }}{% endblock %}
{% block description %}{{ _("The lines of the production schedule, in order.") }}{% endblock %}
{% block actions %}{{ ui.link_button(url_for(".edit_line"), _("New line"), "plus", "primary") }}{% endblock %}
{% block content %}
<div class="card">
  {% if lines %}
  {% call tables.table(_("Production lines"), [labels.FIELDS.name, _("Planned and running jobs"), None]) %}
  {% for line, job_count in lines %}
  <tr>
    <td><div class="identity">{{ ui.icon_tile("layers") }}<strong>{{ line.name }}</strong></div></td>
    <td>{{ job_count | number }}</td>
    <td><div class="row row-actions">{{ forms.move_buttons(url_for(".move_line", line_id=line.id), line.name, loop) }}{{ tables.edit_link(url_for(".edit_line", line_id=line.id), line.name) }}</div></td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% else %}
  {% call ui.empty_state("layers", _("No production lines yet"), _("Planners need at least one line to schedule an order.")) %}
  {{ ui.link_button(url_for(".edit_line"), _("Add a line"), "plus") }}
  {% endcall %}
  {% endif %}
</div>
{% endblock %}
