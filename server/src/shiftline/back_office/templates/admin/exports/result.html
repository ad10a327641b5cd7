{% extends "admin/layout.html" %}
{% import "admin/macros/attendance.html" as attendance %}
{% block title %}{{ _("Payroll export") }}{% endblock %}
{% block back %}{{ ui.back_link(url_for(".create_export")) }}{% endblock %}
{% block description %}{{ job.first_date | date }} – {{ job.last_date | date }} · {{ labels.EXPORT_FORMATS[job.format] }}{% endblock %}
{% block content %}
{% macro repeat_button(label, variant=None) %}
{{ forms.action_button(url_for(".create_export"), label, "refresh-cw", variant, values={"first_date": job.first_date, "last_date": job.last_date, "format": job.format}) }}
{% endmacro %}
{% if job.state == "running" %}
{{ ui.progress(_("Preparing the file"), _("You can leave this page. The file will be under Recent exports."), job) }}
{% elif job.state == "failed" %}
<div class="card">
  {% call ui.empty_state("alert-circle", _("The export failed"), _("Try again in a moment."), "danger") %}
  {{ repeat_button(_("Retry"), "primary") }}
  {% endcall %}
</div>
{% else %}
{% if is_period_open %}{{ ui.notice(_("This period had not ended when the file was made, so its figures can still change.")) }}{% endif %}
{% if pending_count %}{{ ui.notice(_("Pending requests in this period: %(count)s. They are not in the file, so export again once they are decided.", count=pending_count | number), "warning", link=(url_for("admin.requests.list_requests"), _("Pending requests"))) }}{% endif %}
<div class="card">
  {% call ui.empty_state("check", _("The file is ready"), _("Employees in the file: %(count)s", count=job.total_count | number), "success") %}
  {{ ui.link_button(url_for(".download_export", export_id=job.id), _("Download"), "download", "primary") }}
  {{ repeat_button(_("Export again")) }}
  {% endcall %}
</div>
{% if page.items %}
<section class="card">
  <div class="card-header">
    <div>
      <h2>{{ _("Days to check") }} {{ ui.badge(review.day_count | number, "warning") }}</h2>
      <p class="secondary">{{ _("These days lower someone’s hours or pay overtime that has no punches. Correct any that are wrong, then export again.") }}</p>
    </div>
    {% if review.day_count > page.total %}<span class="secondary">{{ _("Showing the first %(shown)s of %(total)s.", shown=page.total | number, total=review.day_count | number) }}</span>{% endif %}
  </div>
  {% call(day) attendance.day_table(_("Days to check"), _("Problem"), page, employees) %}
  {{ ui.badge(labels.DAY_PROBLEMS[day.problem], "warning" if day.problem == "unclockedOvertime" else "danger") }}
  {% endcall %}
</section>
{% endif %}
{% endif %}
{% endblock %}
