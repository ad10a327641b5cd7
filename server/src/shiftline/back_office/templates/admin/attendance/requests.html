{% extends "admin/layout.html" %}
{% import "admin/macros/attendance.html" as attendance %}
{% block title %}{{ _("Pending requests") }}{% endblock %}
{% block description %}{{ _("Oldest first. When an approver is away, hand the request to someone else.") }}{% endblock %}
{% block content %}
<div class="card">
  {% if page.items or request.args %}{{ tables.employee_filters(departments) }}{% endif %}
  {% if page.items %}
  {% call tables.table(_("Pending requests"), [_("Name"), _("Request"), _("Waiting"), _("Approver"), _("Reassign to")]) %}
  {% for employee_request in page %}
  {% set age = now - employee_request.created_at %}
  <tr>
    <td>{{ ui.person(employee_request.employee, attendance.day_url(employee_request.employee, employee_request.work_date, return_to=request.full_path), employee_request.employee.department) }}</td>
    <td>{{ attendance.request_title(employee_request) }}<p class="secondary nowrap">{{ employee_request.work_date | day }}{{ " – " ~ employee_request.last_work_date | day if employee_request.last_work_date != employee_request.work_date }}</p></td>
    <td>{{ ui.badge(age | timedeltaformat, "warning" if age > old_age else "neutral") }}</td>
    <td>{{ employee_request.approver.display_name }}</td>
    <td>
      {% call forms.post(url_for(".reassign_request", request_id=employee_request.id), class="inline-form") %}
      <input name="approver_account" required list="employee-suggestions" autocomplete="off" placeholder="{{ _('Name or account') }}" aria-label="{{ _('Reassign to') }}">
      <button class="button">{{ _("Reassign") }}</button>
      {% endcall %}
    </td>
  </tr>
  {% endfor %}
  {% endcall %}
  {{ tables.pagination(page) }}
  {% elif request.args %}{{ tables.no_matches() }}
  {% else %}{{ ui.empty_state("inbox", _("No pending requests"), _("Requests appear here until their approver decides them in the app."), "success") }}{% endif %}
</div>
{% endblock %}
