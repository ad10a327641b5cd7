{% macro script(name) -%}
<script type="module" src="{{ url_for('admin.static', filename='scripts/' ~ name ~ '.js') }}"></script>
{%- endmacro %}

{% macro badge(label, tone="neutral") -%}
<span class="badge tone-{{ tone }}">{{ label }}</span>
{%- endmacro %}

{% macro icon_tile(name, tone="active") -%}
<span class="icon-tile tone-{{ tone }}">{{ icon(name) }}</span>
{%- endmacro %}

{% macro link_button(url, label, icon_name=None, variant=None) -%}
<a class="button{{ ' button-' ~ variant if variant }}" href="{{ url }}">{{ icon(icon_name) if icon_name }}{{ label }}</a>
{%- endmacro %}

{% macro back_link(url, label=None) -%}
<a class="back-link" href="{{ url }}">{{ icon("arrow-left") }}{{ label or _("Back") }}</a>
{%- endmacro %}

{#- `link` is (url, label). -#}
{% macro notice(message, tone="active", link=None) -%}
{% set icon_name = {"success": "check-circle", "danger": "alert-circle", "warning": "alert-triangle"}.get(tone, "info") %}
<div class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">{{ icon(icon_name) }}<span>{{ message }}{% if link %} <a href="{{ link[0] }}">{{ link[1] }}</a>{% endif %}</span></div>
{%- endmacro %}

{% macro flashed_messages() -%}
{% for tone, message in get_flashed_messages(with_categories=true) %}{{ notice(message, tone) }}{% endfor %}
{%- endmacro %}

{#- The caller's content is the next action. -#}
{% macro empty_state(icon_name, title, message, tone="active") -%}
<div class="empty">
  {{ icon_tile(icon_name, tone) }}
  {% if title %}<h2>{{ title }}</h2>{% endif %}
  <p>{{ message }}</p>
  {% if caller %}<div class="row">{{ caller() }}</div>{% endif %}
</div>
{%- endmacro %}

{#- Reloads the page when the server stops rendering it. -#}
{% macro progress(title, message, job=None) -%}
<div class="card empty" data-poll>
  {{ icon_tile("loader") }}
  <h2>{{ title }}</h2>
  <p>{{ message }}</p>
  {% if job %}
  <progress value="{{ job.completed_count }}" max="{{ job.total_count or 1 }}" aria-label="{{ title }}"></progress>
  <span class="secondary nowrap">{{ job.completed_count | number }} / {{ job.total_count | number }}</span>
  {% endif %}
</div>
{{ script("polling") }}
{%- endmacro %}

{% macro person(employee, url=None, detail=None) -%}
<div class="identity">
  <span class="avatar tone-{{ employee.account | tone }}" aria-hidden="true">{{ employee.display_name | initials }}</span>
  <div>
    {% if url %}<a href="{{ url }}">{{ employee.display_name }}</a>{% else %}<strong>{{ employee.display_name }}</strong>{% endif %}
    <span class="secondary">{{ detail or employee.account }}</span>
  </div>
</div>
{%- endmacro %}

{% macro statistic(label, value, icon_name, tone, detail=None, url=None) -%}
{% set tag = "a" if url else "div" %}
<{{ tag }} class="card statistic" {% if url %}href="{{ url }}"{% endif %}>
  <span>{{ label }}</span>
  {{ icon_tile(icon_name, tone) }}
  <strong>{{ value }}</strong>
  {% if detail %}<span class="secondary">{{ detail }}</span>{% endif %}
</{{ tag }}>
{%- endmacro %}

{#- `links` holds (url, label, is_current). -#}
{% macro tabs(label, links) -%}
<nav class="tabs" aria-label="{{ label }}">
  {% for url, text, is_current in links %}
  <a href="{{ url }}" {% if is_current %}aria-current="page"{% endif %}>{{ text }}</a>
  {% endfor %}
</nav>
{%- endmacro %}

{% macro period_navigation(label, previous_url, next_url) -%}
<div class="row">
  <a class="button button-icon" href="{{ previous_url }}" aria-label="{{ _('Earlier') }}">{{ icon("chevron-left") }}</a>
  <strong class="period">{{ label }}</strong>
  <a class="button button-icon" href="{{ next_url }}" aria-label="{{ _('Later') }}">{{ icon("chevron-right") }}</a>
</div>
{%- endmacro %}

{% macro month_navigation(first_date) -%}
{{ period_navigation(first_date | month, build_page_url(month=add_months(first_date, -1)), build_page_url(month=add_months(first_date, 1))) }}
{%- endmacro %}

{% macro employee_status(employee) -%}
{% if not employee.active %}{{ badge(_("Deactivated")) }}
{% elif employee.end_date and employee.end_date < get_today() %}{{ badge(_("Past last day"), "danger") }}
{% elif employee.must_change_password %}{{ badge(_("Temporary password"), "warning") }}
{% else %}{{ badge(_("Active"), "success") }}{% endif %}
{%- endmacro %}

{% macro job_status(job) -%}
{% if job.state == "succeeded" %}{{ badge(_("Done"), "success") }}
{% elif job.state == "failed" %}{{ badge(_("Failed"), "danger") }}
{% else %}{{ badge(_("In progress"), "active") }}{% endif %}
{%- endmacro %}

{% macro shift_code(style) -%}
<span class="shift-code tone-{{ style.tone }}" aria-hidden="true">{{ style.code }}</span>
{%- endmacro %}

{% macro no_shifts() -%}
{% call empty_state("clock", _("No shifts yet"), _("Define a shift, such as Day 08:00 – 17:00, before you fill the roster.")) %}
{{ link_button(url_for("admin.shifts.edit_shift"), _("Add a shift"), "plus") }}
{% endcall %}
{%- endmacro %}
