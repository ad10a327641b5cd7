{% extends "admin/entry.html" %}
{% block title %}{{ _("Change password") }}{% endblock %}
{% block content %}
{% if g.admin.must_change_password %}<p>{{ _("Replace your temporary password to continue.") }}</p>{% endif %}
{% call forms.post(class="stack") %}
{{ forms.errors(form) }}
{% for field in form %}{{ forms.field(field) }}{% endfor %}
<button class="button button-primary">{{ _("Change password") }}</button>
{% endcall %}
{% if g.admin.must_change_password %}
{% call forms.post(url_for(".sign_out"), class="stack") %}<button class="button">{{ _("Sign out") }}</button>{% endcall %}
{% else %}
{{ ui.link_button(url_for("admin.overview.show_overview"), _("Cancel")) }}
{% endif %}
{% endblock %}
