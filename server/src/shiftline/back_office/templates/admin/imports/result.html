{% extends "admin/layout.html" %}
{% block title %}{{ _("Import employees") }}{% endblock %}
{% block back %}{{ ui.back_link(url_for(".upload_file")) }}{% endblock %}
{% block description %}{{ job.file_name }}{% endblock %}
{% block content %}
{% if job.state == "running" %}
{{ ui.progress(_("Creating passwords"), _("You can leave this page. The import carries on, and is listed under Import."), job) }}
{% elif job.state == "failed" and not job.created_accounts %}
<div class="card">
  {% call ui.empty_state("alert-circle", _("The import failed"), _("Nothing was saved. Try again in a moment."), "danger") %}
  {{ forms.action_button(url_for(".apply_import", import_id=job.id), _("Retry"), "refresh-cw", "primary") }}
  {% endcall %}
</div>
{% else %}
{% if job.state == "failed" %}{{ ui.notice(_("Nothing was saved. Try again in a moment."), "danger") }}{% endif %}
{% include "admin/imports/counts.html" %}
<div class="card">
  {% if job.password_salt %}
  {% call ui.empty_state("check", _("The import is complete"), _("The new accounts have temporary passwords. The sheet opens only once, so have a printer ready."), "success") %}
  {{ forms.action_button(url_for(".show_passwords", import_id=job.id), _("Open password sheet"), "key", "primary") }}
  {% endcall %}
  {% else %}
  {% call ui.empty_state("check", _("The import is complete"), _("If someone has no password, reset it on their page."), "success") %}
  {{ ui.link_button(url_for("admin.employees.list_employees"), _("Employees"), "users") }}
  {% if job.created_accounts %}{{ forms.action_button(url_for(".replace_passwords", import_id=job.id), _("Replace a lost sheet"), "key", confirm=_("Everyone from this import who has not chosen a password gets a new temporary one. Their old slips stop working.")) }}{% endif %}
  {{ ui.link_button(url_for("admin.overview.show_overview"), _("Done"), variant="primary") }}
  {% endcall %}
  {% endif %}
</div>
{% endif %}
{% endblock %}
