{% extends "admin/layout.html" if g.admin else "admin/entry.html" %}
{% block content %}
<div class="{{ 'card' if g.admin }}">
  {% call ui.empty_state("alert-circle", None, message, "warning") %}
  {{ ui.link_button(url_for("admin.overview.show_overview"), _("Go to the overview"), "home") }}
  {% endcall %}
</div>
{% endblock %}
