{% extends "admin/layout.html" %}
{% block title %}{{ employee.display_name }}{% endblock %}
{% block back %}{{ ui.back_link(url_for(".list_employees"), _("Employees")) }}{% endblock %}
{% block description %}{{ employee.account }} · {{ labels.ROLES[employee.role] }}{% endblock %}
{% block actions %}
{% set month = add_months(nearest_employed_date, 0) %}
{{ ui.link_button(url_for("admin.roster.show_roster", search=employee.account, month=month), _("Roster"), "calendar") }}
{{ ui.link_button(url_for("admin.attendance.show_month", employee_id=employee.id, month=month), _("Attendance"), "check-square") }}
{{ ui.link_button(url_for("admin.audit.list_entries", search="(" ~ employee.account ~ ")"), _("History"), "shield") }}
{% endblock %}
{% block content %}
<div class="with-aside">
  <div class="stack">
    {{ forms.card(form, heading=_("Details"), action=url_for(".edit_employee", employee_id=employee.id)) }}
    {% if balances %}
    {% call forms.card(allowance_form, _("Save allowances"), heading=_("Leave allowances"), action=url_for(".edit_allowances", employee_id=employee.id)) %}
    <p class="secondary">{{ _("Hours per year. A blank field uses the company’s allowance.") }}</p>
    <div class="fields">
      {% for field, balance in zip(allowance_form, balances) %}
      <div>
        {{ forms.field(field) }}
        <p class="secondary">{{ _("%(year)s: %(approved)s approved, %(pending)s pending", year=balance.year, approved=balance.approved_minutes | duration, pending=balance.pending_minutes | duration) }}</p>
      </div>
      {% endfor %}
    </div>
    {% endcall %}
    {% endif %}
  </div>
  <div class="stack">
    <section class="card">
      <div class="card-header"><h2>{{ _("Access") }}</h2>{{ ui.employee_status(employee) }}</div>
      <div class="card-body button-list">
        {% if lockout_end %}
        {{ ui.notice(_("Locked out until %(time)s after too many wrong passwords.", time=lockout_end | clock), "warning") }}
        {{ forms.action_button(url_for(".clear_lockout", employee_id=employee.id), _("Clear lockout"), "unlock") }}
        {% endif %}
        {% if employee.active %}
        {{ forms.action_button(url_for(".reset_password", employee_id=employee.id), _("Reset password"), "key", confirm=_("The current password stops working, and you get a temporary one to hand over.")) }}
        {{ forms.action_button(url_for(".sign_out_employee", employee_id=employee.id), _("Sign out all devices"), "smartphone") }}
        {{ forms.action_button(url_for(".deactivate_employee", employee_id=employee.id), _("Deactivate"), "user-x", "danger", _("%(name)s is signed out and taken off the future roster. Their history stays for payroll.", name=employee.display_name)) }}
        {% else %}
        {{ forms.action_button(url_for(".reactivate_employee", employee_id=employee.id), _("Reactivate"), "user-check") }}
        {% endif %}
      </div>
    </section>
    {% if team %}
    <section class="card">
      <div class="card-header"><h2>{{ _("Team") }}</h2><span class="secondary">{{ _("Direct reports: %(count)s", count=team | length | number) }}</span></div>
      <ul class="list team-list">
        {% for member in team %}<li>{{ ui.person(member, url_for(".edit_employee", employee_id=member.id), member.department) }}</li>{% endfor %}
      </ul>
      {% call forms.post(url_for(".transfer_team", employee_id=employee.id), class="card-body") %}
      {% if not employee.active %}{{ ui.notice(_("These people still report to a deactivated supervisor. Choose a new one."), "warning") }}{% endif %}
      <div class="field">
        <label for="successor">{{ _("New supervisor") }}</label>
        <input id="successor" name="supervisor_account" required list="employee-suggestions" autocomplete="off" placeholder="{{ _('Name or account') }}">
      </div>
      <button class="button" data-confirm="{{ _('The team and its pending requests move to the new supervisor.') }}">{{ icon("users") }}{{ _("Move the team") }}</button>
      {% endcall %}
    </section>
    {% endif %}
  </div>
</div>
{% endblock %}
