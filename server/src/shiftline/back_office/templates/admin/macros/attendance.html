{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/tables.html" as tables %}

{#- `return_to` is the list that the day's back link opens. -#}
{% macro day_url(employee, date, return_to=None) -%}
{{ url_for("admin.attendance.show_day", employee_id=employee.id, work_date=date, return_to=return_to) }}
{%- endmacro %}

{% macro anomaly_badges(anomalies, day=None) -%}
{% for anomaly in anomalies %}
{% set minutes = {"late": day.late_minutes, "earlyDeparture": day.early_minutes}.get(anomaly) if day else None %}
{{ ui.badge(anomaly_labels[anomaly] ~ (" " ~ minutes | duration if minutes else ""), "danger" if anomaly.startswith("missing") else "warning") }}
{% endfor %}
{%- endmacro %}

{% macro status(day) -%}
<div class="row">
  {{ anomaly_badges(day.anomalies, day) }}
  {% if day.is_clocked_in and "missingOut" not in day.anomalies %}{{ ui.badge(_("In now"), "active") }}
  {% elif day.shift and day.punches and not day.anomalies %}{{ ui.badge(_("On time"), "success") }}{% endif %}
  {% for leave in day.leaves %}{{ ui.badge(leave.leave_kind_name ~ (" " ~ leave.minutes | duration if leave.minutes else ""), "planned") }}{% endfor %}
  {% if day.overtimes %}{{ ui.badge(_("Overtime") ~ " " ~ day.overtime_minutes | duration, "teal") }}{% endif %}
  {% if day.holiday %}{{ ui.badge(day.holiday) }}{% endif %}
</div>
{%- endmacro %}

{% macro shift_times(day) -%}
{{ day.shift.start | clock }} – {{ day.shift.end | clock }}
{%- endmacro %}

{#- The cells under the headings Shift, In, Out, Worked and Status. -#}
{% macro day_cells(day) -%}
<td class="nowrap">
  {% if day.shift %}{{ day.shift.name }} <span class="secondary">{{ shift_times(day) }}</span>
  {% else %}<span class="secondary">{{ _("No shift") }}</span>{% endif %}
</td>
<td class="nowrap">{{ day.in_at | clock(day.date) if day.in_at else "–" }}</td>
<td class="nowrap">{{ day.out_at | clock(day.date) if day.out_at else "–" }}</td>
<td class="nowrap">{{ day.worked_minutes | duration if day.worked_minutes else "–" }}</td>
<td>{{ status(day) }}</td>
{%- endmacro %}

{#- `page` holds records with `employee_id` and `date`. The caller renders each one's badges. -#}
{% macro day_table(label, badge_heading, page, employees) -%}
{% set render_badges = caller %}
{% call tables.table(label, [_("Name"), _("Department"), _("Date"), badge_heading]) %}
{% for day in page %}
{% set employee = employees[day.employee_id] %}
<tr>
  <td>{{ ui.person(employee, day_url(employee, day.date, return_to=request.full_path)) }}</td>
  <td>{{ employee.department or "–" }}</td>
  <td class="nowrap">{{ day.date | day }}</td>
  <td><div class="row">{{ render_badges(day) }}</div></td>
</tr>
{% endfor %}
{% endcall %}
{{ tables.pagination(page) }}
{%- endmacro %}

{% macro tabs() -%}
{{ ui.tabs(_("Attendance"), [
  (url_for(".list_days"), _("By day"), request.endpoint.endswith("list_days")),
  (url_for(".list_anomalies"), _("Anomalies"), request.endpoint.endswith("list_anomalies")),
]) }}
{%- endmacro %}

{% macro request_title(employee_request) -%}
{{ employee_request.leave_kind.name if employee_request.leave_kind else labels.REQUEST_TYPES[employee_request.type] }}
{%- endmacro %}

{% macro trend_progress() -%}
{{ ui.progress(_("Calculating the last 30 days"), _("For a large company this takes up to a minute. The page updates by itself.")) }}
{%- endmacro %}
