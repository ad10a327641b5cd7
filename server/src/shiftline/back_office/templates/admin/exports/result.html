{% extends "admin/layout.html" %}
{% block title %}{{ _("Payroll export") }}{% endblock %}
{% block back %}{{ ui.back_link(url_for(".create_export")) }}{% endblock %}
{% block description %}{{ job.first_date | date }} – {{ job.last_date | date }} · {{ labels.EXPORT_FORMATS[job.format] }}{% endblock %}
{% block content %}
{% if job.state == "running" %}
{{ ui.progress(_("Preparing the file"), _("You can leave this page. The file will be under Recent exports."), job) }}
{% elif job.state == "failed" %}
<div class="card">
  {% call ui.empty_state("alert-circle", _("The export failed"), _("Try again in a moment."), "danger") %}
  {{ ui.link_button(url_for(".create_export"), _("Retry"), "refresh-cw", "primary") }}
  {% endcall %}
</div>
{% else %}
{% if pending_count %}{{ ui.notice(_("Pending requests in this period: %(count)s. They are not in the file, so export again once they are decided.", count=pending_count | number), "warning") }}{% endif %}
<div class="card">
  {% call ui.empty_state("check", _("The file is ready"), _("Employees in the file: %(count)s", count=job.total_count | number), "success") %}
  {{ ui.link_button(url_for(".download_export", export_id=job.id), _("Download"), "download", "primary") }}
  {% endcall %}
</div>
{% endif %}
{% endblock %}
