{% extends "admin/base.html" %}
{% block body %}
{% set sections = [
  (None, [
    ("overview.show_overview", "home", _("Overview")),
    ("employees.list_employees", "users", _("Employees")),
    ("imports.upload_file", "upload", _("Import")),
  ]),
  (_("Planning"), [
    ("roster.show_roster", "calendar", _("Roster")),
    ("shifts.list_shifts", "clock", _("Shifts")),
    ("holidays.list_holidays", "sun", _("Holidays")),
  ]),
  (_("Records"), [
    ("attendance.list_days", "check-square", _("Attendance")),
    ("requests.list_requests", "inbox", _("Pending requests")),
    ("exports.create_export", "download", _("Payroll export")),
    ("audit.list_entries", "shield", _("Audit log")),
  ]),
  (_("Configuration"), [
    ("company.edit_company", "settings", _("Company")),
    ("apps.list_apps", "grid", _("Apps")),
    ("lines.list_lines", "layers", _("Production lines")),
    ("leave_kinds.list_leave_kinds", "umbrella", _("Leave kinds")),
    ("templates.list_templates", "printer", _("Print templates")),
  ]),
] %}
<div class="shell">
  <header class="sidebar">
    <a class="button skip-link" href="#content">{{ _("Skip to content") }}</a>
    <div class="sidebar-content">
      <a class="brand" href="{{ url_for('admin.overview.show_overview') }}">
        <span class="brand-mark">{{ icon("clock") }}</span>
        <span><strong>Shiftline</strong>{{ g.admin.company.name }}</span>
      </a>
      <button class="navigation-link menu-button" aria-expanded="false">{{ icon("menu") }}{{ _("Menu") }}</button>
      <nav aria-label="{{ _('Main') }}">
        {% for heading, links in sections %}
        {% if heading %}<h2>{{ heading }}</h2>{% endif %}
        <ul>
          {% for endpoint, icon_name, label in links %}
          {% set is_current = request.blueprint == "admin." ~ endpoint.split(".")[0] %}
          <li><a class="navigation-link" href="{{ url_for('admin.' ~ endpoint) }}" {% if is_current %}aria-current="page"{% endif %}>{{ icon(icon_name) }}{{ label }}</a></li>
          {% endfor %}
        </ul>
        {% endfor %}
      </nav>
      <div class="sidebar-footer">
        <a class="navigation-link" href="{{ url_for('admin.session.change_password') }}" title="{{ _('Change password') }}">{{ icon("user") }}{{ g.admin.display_name | truncate(22, true, "…", 0) }}</a>
        {{ forms.language_switch("navigation-link") }}
        {% call forms.post(url_for("admin.session.sign_out")) %}
        <button class="navigation-link">{{ icon("log-out") }}{{ _("Sign out") }}</button>
        {% endcall %}
      </div>
    </div>
  </header>
  <main id="content">
    <div class="page-header">
      <div>
        {% block back %}{% endblock %}
        <h1>{{ self.title() }}</h1>
        <p>{% block description %}{% endblock %}</p>
      </div>
      <div class="row">{% block actions %}{% endblock %}</div>
    </div>
    {{ ui.flashed_messages() }}
    {% block content %}{% endblock %}
  </main>
</div>
<dialog id="confirmation" class="card" aria-labelledby="confirmation-title">
  <form method="dialog" class="empty">
    {{ ui.icon_tile("alert-triangle", "warning") }}
    <h2 id="confirmation-title">{{ _("Are you sure?") }}</h2>
    <p></p>
    <div class="row">
      <button class="button">{{ _("Cancel") }}</button>
      <button class="button button-primary" value="confirm"></button>
    </div>
  </form>
</dialog>
{{ ui.script("menu") }}
<datalist id="employee-suggestions" data-url="{{ url_for('admin.employees.suggest_employees') }}"></datalist>
{% endblock %}
