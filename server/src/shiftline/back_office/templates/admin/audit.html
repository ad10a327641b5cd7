{% extends "admin/layout.html" %}
{% block title %}{{ _("Audit log") }}{% endblock %}
{% block description %}{{ _("Every change by an administrator, newest first.") }}{% endblock %}
{% block content %}
{% macro changes(entry) %}
<ul class="changes">
  {% set changed_names = dict(entry.before, **entry.after) | list %}
  {% for name in (labels.FIELDS | list + changed_names) | unique if name in changed_names %}
  {% set before = entry.before[name] | field_value(name) if entry.before.get(name) not in [None, {}] else "" %}
  {% set after = entry.after[name] | field_value(name) if name in entry.after else "" %}
  <li>
    {% if (before ~ after) | length > 160 %}
    <details>
      <summary>{{ name | field_label }}</summary>
      {% for label, text in [(_("Before"), before), (_("After"), after)] if text %}{{ label }}<pre tabindex="0">{{ text }}</pre>{% endfor %}
    </details>
    {% else %}
    <span class="secondary">{{ name | field_label }}</span>
    {% if before %}<del>{{ before }}</del>{% endif %}
    {{ icon("arrow-right") if before and after }}
    {% if after %}<ins>{{ after }}</ins>{% endif %}
    {% endif %}
  </li>
  {% endfor %}
</ul>
{% endmacro %}
<div class="card">
  {% if page.items or request.args %}
  {% call tables.filters(_("Name of what changed")) %}
  {{ tables.select_filter("subject", _("Show"), [("", _("All changes"))] + labels.AUDIT_SUBJECTS.items() | list) }}
  {% endcall %}
  {% endif %}
  {% if page.items %}
  {% call tables.table(_("Audit log"), [_("When"), _("Who"), _("What"), _("Action"), _("Before and after")]) %}
  {% for entry in page.items %}
  <tr>
    <td class="nowrap">{{ entry.created_at | timestamp }}</td>
    <td>{{ entry.actor.display_name if entry.actor else _("Command line") }}</td>
    <td class="audit-subject"><strong>{{ entry.subject_name }}</strong><p class="secondary">{{ labels.AUDIT_SUBJECTS[entry.subject] }}</p></td>
    <td>{{ ui.badge(labels.AUDIT_ACTIONS[entry.action], {"create": "success", "update": "active", "delete": "danger"}.get(entry.action, "warning")) }}</td>
    <td>{{ changes(entry) }}</td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% if page.next_cursor or request.args.cursor %}
  <nav class="card-footer" aria-label="{{ _('Pages') }}">
    {% if request.args.cursor %}{{ ui.link_button(build_page_url(cursor=None), _("Newest"), "chevrons-left", "small") }}{% endif %}
    {% if page.next_cursor %}<span class="push-right">{{ ui.link_button(build_page_url(cursor=page.next_cursor), _("Older"), "chevron-right", "small") }}</span>{% endif %}
  </nav>
  {% endif %}
  {% elif request.args %}{{ tables.no_matches() }}
  {% else %}{{ ui.empty_state("shield", _("No changes yet"), _("Who changed what, and when, is recorded here.")) }}{% endif %}
</div>
{% endblock %}
