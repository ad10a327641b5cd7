{% extends "admin/layout.html" %}
{% block title %}{{ _("Roster") }}{% endblock %}
{% block description %}{{ _("Click or drag across cells, then choose a shift. Arrow keys and Shift work too.") }}{% endblock %}
{% block actions %}
{{ ui.month_navigation(dates[0]) }}
{{ ui.link_button(url_for(".apply_pattern", month=request.args.get("month"), department=request.args.get("department")), _("Apply a pattern"), "repeat", "primary") }}
{% endblock %}
{% block content %}
{% macro column_class(date) %}{{ "is-holiday" if date in holidays else "is-weekend" if date.weekday() > 4 }}{% endmacro %}
<div class="card">
  {% if not styles %}{{ ui.no_shifts() }}{% else %}
  {% call tables.employee_filters(departments, ["month"]) %}
  {{ tables.select_filter("unrostered", _("Show"), [("", _("Everyone")), ("1", _("No roster next week"))]) }}
  {% endcall %}
  {% if page.items %}
  {% set rest_label, empty_label, leave_label = _("Rest day"), _("Not rostered"), _("Approved leave") %}
  <div class="table-scroll roster-scroll">
    <table class="roster" role="grid" aria-multiselectable="true" aria-label="{{ dates[0] | month }}">
      <thead>
        <tr>
          <th scope="col">{{ _("Name") }}</th>
          {% for date in dates %}
          <th scope="col" class="{{ column_class(date) }}{{ ' is-today' if date == today }}" data-date="{{ date }}" title="{{ date | day }} {{ holidays.get(date, '') }}">{{ date | dateformat("EEEEE") }}<strong>{{ date.day }}</strong></th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for employee in page %}
        {% set is_first_row = loop.first %}
        <tr data-employee-id="{{ employee.id }}">
          <th scope="row"><div class="identity"><div><strong>{{ employee.display_name }}</strong><span class="secondary">{{ employee.department or employee.account }}</span></div></div></th>
          {% for date in dates -%}
          {% set shift_id = roster.get((employee.id, date), "") -%}
          {% set style = styles.get(shift_id) -%}
          {% set has_leave = (employee.id, date) in leave_dates -%}
          <td class="{{ column_class(date) }}{{ ' has-leave' if has_leave }}" aria-label="{{ style.shift.name if style else rest_label if shift_id is none else empty_label }}{{ ', ' ~ leave_label if has_leave }}"{% if is_first_row and loop.first %} tabindex="0"{% endif %}>{{ ui.shift_code(style) if style else "–" if shift_id is none }}</td>
          {%- endfor %}
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  <ul class="card-footer shift-legend">
    {% for style in styles.values() %}
    <li>{{ ui.shift_code(style) }} {{ style.shift.name }} <span class="secondary nowrap">{{ style.shift.start.strftime("%H:%M") }} – {{ style.shift.end.strftime("%H:%M") }}</span></li>
    {% endfor %}
    <li>{{ ui.shift_code({"tone": "neutral", "code": "–"}) }} {{ rest_label }}</li>
    {% if leave_dates %}<li><span class="shift-code tone-neutral has-leave" aria-hidden="true">&nbsp;</span> {{ leave_label }}</li>{% endif %}
  </ul>
  {{ tables.pagination(page) }}
  {{ ui.script("roster") }}
  {% else %}{{ tables.no_matches() }}{% endif %}
  {% endif %}
</div>
{% call forms.post(class="card row selection-bar", hidden="") %}
{% for name in ["employee_ids", "first_date", "last_date"] %}<input type="hidden" name="{{ name }}">{% endfor %}
<output>{{ _("Selected:") }} <span></span></output>
{% for style in styles.values() %}<button class="button" name="shift" value="{{ style.shift.id }}">{{ ui.shift_code(style) }}{{ style.shift.name }}</button>{% endfor %}
<button class="button" name="shift" value="rest">{{ _("Rest day") }}</button>
<button class="button button-icon" type="reset" aria-label="{{ _('Cancel') }}">{{ icon("x") }}</button>
{% endcall %}
{% endblock %}
