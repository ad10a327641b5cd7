{% extends "admin/layout.html" %}
{% import "admin/macros/attendance.html" as attendance %}
{% block title %}{{ _("Attendance") }}{% endblock %}
{% block description %}{{ _("Late, early and missing punches in the last 30 days.") }}{% endblock %}
{% block content %}
{{ attendance.tabs() }}
{% if not trend %}{{ attendance.trend_progress() }}{% else %}
<div class="card">
  <form class="card-toolbar" data-filters>
    {{ tables.select_filter("anomaly", _("Show"), [("", _("All anomalies"))] + anomaly_labels.items() | list) }}
    <span class="secondary push-right">
      {% if trend.anomalous_day_count > trend.anomalous_days | length %}{{ _("Showing the first %(shown)s of %(total)s.", shown=trend.anomalous_days | length | number, total=trend.anomalous_day_count | number) }}{% endif %}
      {{ _("Updated %(time)s", time=trend.calculated_at | timestamp) }}
    </span>
  </form>
  {% if page.items %}
  {% call(day) attendance.day_table(_("Anomalies"), _("Anomalies"), page, employees) %}
  {{ attendance.anomaly_badges(day.anomalies) }}
  {% endcall %}
  {% else %}{{ ui.empty_state("check", _("All clear"), _("No late or missing punches."), "success") }}{% endif %}
</div>
{% endif %}
{% endblock %}
