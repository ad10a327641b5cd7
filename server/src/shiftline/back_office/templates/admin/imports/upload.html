{% extends "admin/layout.html" %}
{% block title %}{{ _("Import employees") }}{% endblock %}
{% block description %}{{ _("Create and update many people from one spreadsheet.") }}{% endblock %}
{% block actions %}{{ ui.link_button(url_for(".download_sample"), _("Download sample"), "download") }}{% endblock %}
{% block content %}
<div class="with-aside">
  <div class="stack">
    {{ forms.card(form, _("Preview")) }}
    {% if jobs %}
    <section class="card">
      <div class="card-header"><h2>{{ _("Recent imports") }}</h2></div>
      <ul class="list">
        {% for job in jobs %}
        <li>
          <div class="identity">{{ ui.icon_tile("file-text") }}<div><a href="{{ url_for('.show_import', import_id=job.id) }}">{{ job.file_name }}</a><span class="secondary">{{ job.created_at | timestamp }}</span></div></div>
          {{ ui.badge(_("Passwords not printed"), "warning") if job.password_salt else ui.job_status(job) }}
        </li>
        {% endfor %}
      </ul>
    </section>
    {% endif %}
  </div>
  <section class="card">
    <div class="card-header"><h2>{{ _("Columns") }}</h2></div>
    <div class="card-body">
      <dl class="definitions">
        {% for name, message in [
          ("account", _("Required. Matches existing people.")),
          ("display_name", _("Required for a new person.")),
          ("role", "employee, supervisor, planner, admin"),
          ("supervisor_account", _("Their account. It may be on a later row.")),
          ("employee_number", _("Leading zeros are kept.")),
          ("department", _("Any text.")),
          ("email", "name@company.com"),
          ("hire_date", "2026-04-03"),
        ] %}
        <dt>{{ labels.FIELDS[name] }}</dt><dd>{{ message }}</dd>
        {% endfor %}
      </dl>
      <p class="secondary">{{ _("Columns can be in any order. For an existing person, a blank cell or a missing column keeps the stored value.") }}</p>
    </div>
  </section>
</div>
{% endblock %}
