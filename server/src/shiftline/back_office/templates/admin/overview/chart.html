{#- Stacked bars in percentages of the frame, so that the text does not scale with it. -#}
{% set series = [
  ("on_time", _("On time"), "active"),
  ("late", _("Late"), "warning"),
  ("on_leave", _("On leave"), "planned"),
  ("absent", _("Absent"), "danger"),
] %}
{% set column_width = 100 / trend.days | length %}
<section class="card">
  <div class="card-header">
    <h2>{{ _("Attendance, last 30 days") }} <span class="secondary">{{ _("Updated %(time)s", time=trend.calculated_at | timestamp) }}</span></h2>
    <ul class="row legend">{% for name, label, tone in series %}<li class="tone-{{ tone }}">{{ label }}</li>{% endfor %}</ul>
  </div>
  <div class="chart-frame">
    <svg class="chart" role="group" aria-label="{{ _('Attendance, last 30 days') }}">
      {% for index in range(chart_division_count + 1) %}
      {% set y = 100 - 100 * index / chart_division_count %}
      <line x1="0" x2="100%" y1="{{ y }}%" y2="{{ y }}%"/>
      <text x="-10" y="{{ y }}%" dy="4" text-anchor="end" aria-hidden="true">{{ (chart_step * index) | number }}</text>
      {% endfor %}
      {% for day in trend.days %}
      {% set x = column_width * loop.index0 %}
      {% set stack = namespace(top=100) %}
      <g role="img">
        <title>{{ day.date | day }}{% for name, label, tone in series %} · {{ label }} {{ day[name] | number }}{% endfor %}</title>
        {% for name, label, tone in series if day[name] %}
        {% set height = 100 * day[name] / (chart_step * chart_division_count) %}
        {% set stack.top = stack.top - height %}
        <rect class="tone-{{ tone }}" x="{{ (x + column_width * 0.2) | round(2) }}%" y="{{ stack.top | round(2) }}%" width="{{ (column_width * 0.6) | round(2) }}%" height="{{ height | round(2) }}%" rx="2"/>
        {% endfor %}
      </g>
      {% if loop.revindex0 % 7 == 0 %}
      <text x="{{ (x + column_width / 2) | round(2) }}%" y="100%" dy="20" text-anchor="middle" aria-hidden="true">{{ day.date | short_date }}</text>
      {% endif %}
      {% endfor %}
    </svg>
  </div>
</section>
