{% extends "admin/layout.html" %}
{% block title %}{{ _("Apply a pattern") }}{% endblock %}
{% block back %}{{ ui.back_link(url_for(".show_roster"), _("Roster")) }}{% endblock %}
{% block description %}{{ _("It replaces what these people have on these dates.") }}{% endblock %}
{% block content %}
<div class="narrow">
  {% if has_shifts %}
  {% call forms.card(form, _("Apply"), url_for(".show_roster")) %}
  <div class="stack">
    {{ forms.field(form.audience) }}
    <div data-visible-when="audience=department">{{ forms.field(form.department) }}</div>
    <div data-visible-when="audience=team">{{ forms.field(form.supervisor_account) }}</div>
    <div data-visible-when="audience=accounts">{{ forms.field(form.accounts) }}</div>
    {{ forms.field(form.kind) }}
    <div class="weekdays" data-visible-when="kind=weekly">
      {% for field in form.weekdays %}{{ forms.field(field) }}{% endfor %}
    </div>
    <div class="button-list" data-visible-when="kind=rotation">
      <p class="secondary">{{ _("The steps repeat in order, for example 2 days, 2 nights, 4 rest days.") }}</p>
      {% for step in form.steps %}
      <div class="rotation-step">{{ forms.field(step.shift) }}{{ forms.field(step.day_count) }}</div>
      {% endfor %}
      {{ forms.field(form.first_cycle_day) }}
    </div>
    <div class="fields">{{ forms.field(form.first_date) }}{{ forms.field(form.last_date) }}{{ forms.field(form.skip_holidays) }}</div>
  </div>
  {% endcall %}
  {% else %}<div class="card">{{ ui.no_shifts() }}</div>{% endif %}
</div>
{% endblock %}
