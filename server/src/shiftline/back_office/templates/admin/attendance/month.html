{% extends "admin/layout.html" %}
{% import "admin/macros/attendance.html" as attendance %}
{% block title %}{{ employee.display_name }}{% endblock %}
{% block back %}{{ ui.back_link(url_for(".list_days"), _("Attendance")) }}{% endblock %}
{% block description %}{{ [employee.account, employee.department] | select | join(" · ") }}{% endblock %}
{% block actions %}
{{ ui.month_navigation(days[0].date) }}
{{ ui.link_button(url_for("admin.employees.edit_employee", employee_id=employee.id), _("Details"), "user") }}
{% endblock %}
{% block content %}
<div class="statistics">
  {{ ui.statistic(_("Days worked"), summary.worked_day_count, "calendar", "active", _("%(worked)s of %(scheduled)s", worked=summary.worked_minutes | duration, scheduled=summary.scheduled_minutes | duration)) }}
  {{ ui.statistic(_("Days late"), summary.late_count, "clock", "warning", summary.late_minutes | duration) }}
  {{ ui.statistic(_("Days with a missing punch"), summary.missing_count, "alert-triangle", "danger") }}
  {{ ui.statistic(_("Leave"), summary.leave_minutes | duration, "umbrella", "planned") }}
</div>
<div class="card">
  {% call tables.table(days[0].date | month, [_("Date"), _("Shift"), _("In"), _("Out"), _("Worked"), _("Status")]) %}
  {% for day in days %}
  <tr><td class="nowrap"><a class="record-link" href="{{ attendance.day_url(employee, day.date, return_to=request.full_path) }}">{{ day.date | day }}</a></td>{{ attendance.day_cells(day) }}</tr>
  {% endfor %}
  {% endcall %}
</div>
{% endblock %}
