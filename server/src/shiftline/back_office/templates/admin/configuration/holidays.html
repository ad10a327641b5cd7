{% extends "admin/layout.html" %}
{% block title %}{{ _("Holidays") }}{% endblock %}
{% block description %}{{ _("Shown in everyone’s calendar. The roster still decides who works.") }}{% endblock %}
{% block actions %}{{ ui.link_button(url_for(".edit_holiday"), _("New holiday"), "plus", "primary") }}{% endblock %}
{% block content %}
<div class="card">
  <div class="card-toolbar">{{ ui.period_navigation(year, build_page_url(year=year - 1), build_page_url(year=year + 1)) }}</div>
  {% if holidays %}
  {% call tables.table(_("Holidays"), [labels.FIELDS.name, _("Date"), None]) %}
  {% for holiday in holidays %}
  <tr>
    <td><strong>{{ holiday.name }}</strong></td>
    <td class="nowrap">{{ holiday.date | day }}</td>
    <td><div class="row row-actions">{{ tables.edit_link(url_for(".edit_holiday", holiday_id=holiday.id), holiday.name) }}</div></td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% else %}
  {% call ui.empty_state("sun", _("No holidays in %(year)s", year=year), _("Add them before you apply a roster pattern, and it can skip them.")) %}
  {{ ui.link_button(url_for(".edit_holiday"), _("Add a holiday"), "plus") }}
  {% endcall %}
  {% endif %}
</div>
{% endblock %}
