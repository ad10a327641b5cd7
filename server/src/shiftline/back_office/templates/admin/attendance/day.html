{% extends "admin/layout.html" %}
{% import "admin/macros/attendance.html" as attendance %}
{% block title %}{{ employee.display_name }}{% endblock %}
{% block back %}{{ ui.back_link(return_to) if return_to else ui.back_link(url_for(".list_days", date=day.date), _("Attendance")) }}{% endblock %}
{% block description %}{{ [employee.account, employee.department] | select | join(" · ") }}{% endblock %}
{% block actions %}
{{ ui.period_navigation(day.date | day, attendance.day_url(employee, day.date - one_day, return_to), attendance.day_url(employee, day.date + one_day, return_to)) }}
{{ ui.link_button(url_for(".show_month", employee_id=employee.id, month=add_months(day.date, 0)), _("Whole month"), "calendar") }}
{% endblock %}
{% block content %}
<div class="card">
  {% call tables.table(day.date | day, [_("Shift"), _("In"), _("Out"), _("Worked"), _("Status")]) %}<tr>{{ attendance.day_cells(day) }}</tr>{% endcall %}
</div>
<div class="with-aside">
  <section class="card">
    <div class="card-header"><h2>{{ _("Punches") }}</h2></div>
    {% if punches %}
    {% call tables.table(_("Punches"), [_("Time"), _("Source"), _("Coordinates"), None]) %}
    {% for punch in punches %}
    {% set label = labels.PUNCH_KINDS[punch.kind] ~ " " ~ punch.server_time | clock(day.date) %}
    <tr>
      <td class="nowrap">{% if punch.voided_at %}<del>{{ label }}</del>{% else %}<strong>{{ label }}</strong>{% endif %}</td>
      <td>{{ labels.PUNCH_SOURCES[punch.source] }}{% if punch.reason %}<p class="secondary">{{ punch.reason }}</p>{% endif %}</td>
      <td class="nowrap">{{ "–" if punch.lat is none else "%.5f, %.5f" | format(punch.lat, punch.lng) }}</td>
      <td>
        {% if punch.voided_at %}
        {{ ui.badge(_("Voided")) }} <span class="secondary">{{ punch.void_reason }}</span>
        {% else %}
        {% call forms.post(url_for(".void_punch", punch_id=punch.id), class="inline-form") %}
        <input name="reason" required maxlength="1000" size="16" placeholder="{{ _('Reason for voiding') }}" aria-label="{{ _('Reason for voiding') }}: {{ label }}">
        <button class="button button-danger" data-confirm="{{ _('%(punch)s will no longer count. It stays on record.', punch=label) }}">{{ _("Void") }}</button>
        {% endcall %}
        {% endif %}
      </td>
    </tr>
    {% endfor %}
    {% endcall %}
    {% else %}{{ ui.empty_state("clock", _("No punches on this day"), _("If this person worked, add the punches here."), "neutral") }}{% endif %}
  </section>
  {{ forms.card(form, _("Add punch"), heading=_("Add a punch")) }}
</div>
{% endblock %}
