{% extends "admin/layout.html" %}
{% block title %}{{ _("Leave kinds") }}{% endblock %}
{% block description %}{{ _("What people can request. Set one person’s allowance on their page.") }}{% endblock %}
{% block actions %}{{ ui.link_button(url_for(".edit_leave_kind"), _("New leave kind"), "plus", "primary") }}{% endblock %}
{% block content %}
<div class="card">
  {% call tables.table(_("Leave kinds"), [labels.FIELDS.name, _("Yearly allowance"), _("Status"), None]) %}
  {% for kind in kinds %}
  <tr>
    <td><div class="identity">{{ ui.icon_tile("umbrella", "planned") }}<strong>{{ kind.name }}</strong></div></td>
    <td>{{ _("No limit") if kind.yearly_allowance_minutes is none else kind.yearly_allowance_minutes | duration }}</td>
    <td>{{ ui.badge(_("Active"), "success") if kind.active else ui.badge(_("Deactivated")) }}</td>
    <td><div class="row row-actions">{{ tables.edit_link(url_for(".edit_leave_kind", leave_kind_id=kind.id), kind.name) }}</div></td>
  </tr>
  {% endfor %}
  {% endcall %}
</div>
{% endblock %}
