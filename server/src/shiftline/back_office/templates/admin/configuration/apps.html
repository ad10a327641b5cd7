{% extends "admin/layout.html" %}
{% block title %}{{ _("Apps") }}{% endblock %}
{% block description %}{{ _("The tiles on the Today screen, in order. Phones update at once.") }}{% endblock %}
{% block actions %}{{ ui.link_button(url_for(".edit_app"), _("New app"), "plus", "primary") }}{% endblock %}
{% block content %}
<div class="card">
  {% call tables.table(_("Apps"), [_("App"), _("Shown to"), None]) %}
  {% for app in apps %}
  {% set title = app.title if app.url else labels.BUILT_IN_APP_TITLES.get(app.title, app.title) %}
  <tr>
    <td><div class="identity">{{ ui.icon_tile(app.icon, "teal" if app.url else "active") }}<div><strong>{{ title }}</strong><span class="secondary">{{ app.url or _("Built in") }}</span></div></div></td>
    <td>
      <div class="row">
        {% if app.roles | length == labels.ROLES | length %}{{ ui.badge(_("Everyone"), "active") }}
        {% else %}{% for role in app.roles %}{{ ui.badge(labels.ROLES[role]) }}{% else %}{{ ui.badge(_("Hidden"), "warning") }}{% endfor %}{% endif %}
      </div>
    </td>
    <td><div class="row row-actions">{{ forms.move_buttons(url_for(".move_app", app_id=app.id), title, loop) }}{{ tables.edit_link(url_for(".edit_app", app_id=app.id), title) }}</div></td>
  </tr>
  {% endfor %}
  {% endcall %}
</div>
{% endblock %}
