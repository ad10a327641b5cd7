{% extends "admin/layout.html" %}
{% import "admin/macros/attendance.html" as attendance %}
{% block title %}{{ _("Attendance") }}{% endblock %}
{% block description %}{{ _("Open a person to see their punches, or to add or void one.") }}{% endblock %}
{% block actions %}{{ ui.period_navigation(date | day, build_page_url(date=date - one_day), build_page_url(date=date + one_day)) }}{% endblock %}
{% block content %}
{{ attendance.tabs() }}
<div class="card">
  {% call tables.employee_filters(departments) %}
  {{ tables.select_filter("clocked_in", _("Show"), [("", _("Everyone")), ("1", _("In now"))]) }}
  <input type="date" name="date" value="{{ date }}" aria-label="{{ _('Date') }}">
  {% endcall %}
  {% if page.items %}
  {% call tables.table(date | day, [_("Name"), _("Shift"), _("In"), _("Out"), _("Worked"), _("Status")]) %}
  {% for employee, day in zip(page, days) %}
  <tr><td>{{ ui.person(employee, attendance.day_url(employee, day.date, return_to=request.full_path), employee.department) }}</td>{{ attendance.day_cells(day) }}</tr>
  {% endfor %}
  {% endcall %}
  {{ tables.pagination(page) }}
  {% else %}{{ tables.no_matches() }}{% endif %}
</div>
{% endblock %}
