{% extends "admin/layout.html" %}
{% import "admin/macros/attendance.html" as attendance %}
{% block title %}{{ _("Pending requests") }}{% endblock %}
{% block description %}{{ _("Oldest first. When an approver is away, hand the request to someone else.") }}{% endblock %}
{% block content %}
<div class="card">
  {% if page.items or request.args %}{{ tables.employee_filters(departments) }}{% endif %}
  {% if page.items %}
  {% call tables.table(_("Pending requests"), [_("Name"), _("Request"), _("Waiting"), _("Approver"), _("Reassign to")]) %}
  {% for pending in page %}
  {% set age = now - pending.created_at %}
  <tr>
    <td>{{ ui.person(pending.employee, attendance.day_url(pending.employee, pending.work_date, return_to=request.full_path), pending.employee.department) }}</td>
    <td>{{ attendance.request_title(pending) }}<p class="secondary nowrap">{{ pending.work_date | day }}{{ " – " ~ pending.last_work_date | day if pending.last_work_date != pending.work_date }}</p></td>
    <td>{{ ui.badge(age | timedeltaformat, "warning" if age > old_age else "neutral") }}</td>
    <td>{{ pending.approver.display_name }}</td>
    <td>
      {% call forms.post(url_for(".reassign_request", request_id=pending.id), class="inline-form") %}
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
