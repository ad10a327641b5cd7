{% extends "admin/layout.html" %}
{% block title %}{{ _("Payroll export") }}{% endblock %}
{% block description %}{{ _("The same figures as in the app, for any period.") }}{% endblock %}
{% block content %}
<div class="with-aside">
  <div class="stack">
    {{ forms.card(form, _("Export")) }}
    {% if jobs %}
    <section class="card">
      <div class="card-header"><h2>{{ _("Recent exports") }}</h2><span class="secondary">{{ _("Kept for 7 days") }}</span></div>
      <ul class="list">
        {% for job in jobs %}
        <li>
          <div class="identity">{{ ui.icon_tile("file-text", "success") }}<div><a href="{{ url_for('.show_export', export_id=job.id) }}">{{ job.first_date | date }} – {{ job.last_date | date }}</a><span class="secondary">{{ labels.EXPORT_FORMATS[job.format] }} · {{ job.created_at | timestamp }}</span></div></div>
          {{ ui.link_button(url_for(".download_export", export_id=job.id), _("Download"), "download", "small") if job.state == "succeeded" else ui.job_status(job) }}
        </li>
        {% endfor %}
      </ul>
    </section>
    {% endif %}
  </div>
  <section class="card">
    <div class="card-header"><h2>{{ _("What it holds") }}</h2></div>
    <div class="card-body">
      <p>{{ _("Scheduled, worked, late, early and absent minutes, leave by kind, and approved overtime by kind of day, per day and per employee.") }}</p>
      <p class="secondary">{{ _("People who left during the period are included. A night shift counts on the day that it starts.") }}</p>
      <p class="secondary">{{ _("The result lists the absences and missing punches to check first.") }}</p>
    </div>
  </section>
</div>
{% endblock %}
