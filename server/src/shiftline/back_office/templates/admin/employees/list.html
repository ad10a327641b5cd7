{% extends "admin/layout.html" %}
{% block title %}{{ _("Employees") }}{% endblock %}
{% block description %}{{ _("Accounts, roles and who reports to whom.") }}{% endblock %}
{% block actions %}
{{ ui.link_button(url_for("admin.imports.upload_file"), _("Import"), "upload") }}
{{ ui.link_button(url_for(".create_employee"), _("New employee"), "plus", "primary") }}
{% endblock %}
{% block content %}
<div class="card">
  {% call tables.employee_filters(departments) %}
  {{ tables.select_filter("role", _("Role"), [("", _("All roles"))] + labels.ROLES.items() | list) }}
  {{ tables.select_filter("status", _("Status"), [("active", _("Active")), ("inactive", _("Deactivated")), ("all", _("Everyone"))]) }}
  {% endcall %}
  {% if page.items %}
  {% call tables.table(_("Employees"), [_("Name"), _("Employee number"), _("Department"), _("Role"), _("Supervisor"), _("Hire date"), _("Status")]) %}
  {% for employee in page %}
  <tr>
    <td>{{ ui.person(employee, url_for(".edit_employee", employee_id=employee.id)) }}</td>
    <td class="nowrap">{{ employee.employee_number or "–" }}</td>
    <td>{{ employee.department or "–" }}</td>
    <td>{{ labels.ROLES[employee.role] }}</td>
    <td>{{ employee.supervisor.display_name if employee.supervisor else "–" }}</td>
    <td class="nowrap">{{ employee.hire_date | date if employee.hire_date else "–" }}</td>
    <td>{{ ui.employee_status(employee) }}</td>
  </tr>
  {% endfor %}
  {% endcall %}
  {{ tables.pagination(page) }}
  {% else %}{{ tables.no_matches() }}{% endif %}
</div>
{% endblock %}
