{% extends "admin/layout.html" %}
{% block title %}{{ _("Temporary passwords") }}{% endblock %}
{% block description %}{{ _("Each person chooses their own password at first sign-in.") }}{% endblock %}
{% block actions %}
{{ ui.link_button(done_url, _("Done")) }}
<button id="print" class="button button-primary">{{ icon("printer") }}{{ _("Print") }}</button>
{{ ui.script("passwordSheet") }}
{% endblock %}
{% block content %}
{{ ui.notice(_("This page is shown only once. Print it before you leave."), "warning") }}
{% set server_label, code_label, account_label, password_label = _("Server address"), _("Company code"), _("Account"), _("Password") %}
<ul class="slips">
  {% for employee, password in credentials %}
  <li class="card card-body slip">
    <h2>{{ employee.display_name }} <span class="secondary">{{ employee.department or "" }}</span></h2>
    <dl class="definitions">
      <dt>{{ server_label }}</dt><dd>{{ request.url_root.rstrip("/") }}</dd>
      <dt>{{ code_label }}</dt><dd>{{ g.admin.company.code }}</dd>
      <dt>{{ account_label }}</dt><dd>{{ employee.account }}</dd>
      <dt>{{ password_label }}</dt><dd><code>{{ password }}</code></dd>
    </dl>
  </li>
  {% endfor %}
</ul>
{% endblock %}
