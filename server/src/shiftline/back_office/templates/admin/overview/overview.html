{% extends "admin/layout.html" %}
{% import "admin/macros/attendance.html" as attendance %}
{% block title %}{{ _("Overview") }}{% endblock %}
{% block description %}{{ today | day }} · {{ now | clock }} · {{ g.admin.company.timezone }}{% endblock %}
{% block actions %}
{% if setup.has_roster %}{{ ui.link_button(url_for("admin.exports.create_export"), _("Payroll export"), "download", "primary") }}{% endif %}
{% endblock %}

{% block content %}
{% macro list_card(title, url, total, empty_message) %}
<section class="card">
  <div class="card-header">
    <h2>{{ title }}</h2>
    {% if total %}<a href="{{ url }}">{{ _("View all") }}<span class="visually-hidden">: {{ title }}</span></a>{% endif %}
  </div>
  {% if total %}<ul class="list">{{ caller() }}</ul>{% else %}{{ ui.empty_state("check", None, empty_message, "neutral") }}{% endif %}
</section>
{% endmacro %}

{% if not (setup.has_employees and setup.has_shifts and setup.has_roster) %}
{% include "admin/overview/setup.html" %}
{% else %}
{% set clocked_in_url = url_for("admin.attendance.list_days", clocked_in=1) %}
{% set anomalies_url = url_for("admin.attendance.list_anomalies") %}
{% set requests_url = url_for("admin.requests.list_requests") %}
{% set unrostered_url = url_for("admin.roster.show_roster", unrostered=1, month=add_months(next_week[0], 0)) %}
<div class="statistics">
  {{ ui.statistic(_("In now"), clocked_in.total | number, "log-in", "success", _("Active employees: %(count)s", count=employee_count | number), clocked_in_url) }}
  {{ ui.statistic(_("Open anomalies"), trend.anomalous_day_count | number if trend else "–", "alert-triangle", "danger", _("In the last 30 days"), anomalies_url) }}
  {{ ui.statistic(_("Waiting requests"), old_requests.total | number, "inbox", "warning", _("Pending for over 2 days"), requests_url) }}
  {{ ui.statistic(_("No roster next week"), unrostered.total | number, "calendar", "planned", next_week[0] | short_date ~ " – " ~ next_week[1] | short_date, unrostered_url) }}
</div>

{% if trend %}{% include "admin/overview/chart.html" %}{% else %}{{ attendance.trend_progress() }}{% endif %}

<div class="columns">
  {% call list_card(_("In now"), clocked_in_url, clocked_in.total, _("Nobody is clocked in.")) %}
  {% for employee, since in clocked_in.rows %}
  <li>{{ ui.person(employee, url_for("admin.attendance.show_month", employee_id=employee.id), employee.department) }}{{ ui.badge(_("Since %(time)s", time=since | clock), "success") }}</li>
  {% endfor %}
  {% endcall %}

  {% if trend %}
  {% call list_card(_("Open anomalies"), anomalies_url, trend.anomalous_day_count, _("No late or missing punches.")) %}
  {% for day in anomalous_days %}
  {% set employee = employees[day.employee_id] %}
  <li>{{ ui.person(employee, attendance.day_url(employee, day.date, return_to=request.path), day.date | day) }}<div class="row row-actions">{{ attendance.anomaly_badges(day.anomalies) }}</div></li>
  {% endfor %}
  {% endcall %}
  {% endif %}

  {% call list_card(_("Waiting requests"), requests_url, old_requests.total, _("No request has waited for over 2 days.")) %}
  {% for (employee_request,) in old_requests.rows %}
  <li>{{ ui.person(employee_request.employee, url_for("admin.requests.list_requests", search=employee_request.employee.account), _("%(request)s, with %(approver)s", request=attendance.request_title(employee_request), approver=employee_request.approver.display_name)) }}{{ ui.badge((now - employee_request.created_at) | timedeltaformat, "warning") }}</li>
  {% endfor %}
  {% endcall %}

  {% call list_card(_("No roster next week"), unrostered_url, unrostered.total, _("Everyone is on next week’s roster.")) %}
  {% for (employee,) in unrostered.rows %}
  <li>{{ ui.person(employee, url_for("admin.roster.show_roster", search=employee.account, month=add_months(next_week[0], 0)), employee.department) }}{{ ui.badge(labels.ROLES[employee.role]) }}</li>
  {% endfor %}
  {% endcall %}
</div>
{% endif %}
{% endblock %}
