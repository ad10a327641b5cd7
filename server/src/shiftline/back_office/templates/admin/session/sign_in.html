{% extends "admin/entry.html" %}
{% block title %}{{ _("Sign in") }}{% endblock %}
{% block content %}
{% call forms.post(class="stack") %}
{{ forms.errors(form) }}
{% for field in form %}{{ forms.field(field) }}{% endfor %}
<button class="button button-primary">{{ _("Sign in") }}{{ icon("arrow-right") }}</button>
{% endcall %}
{% endblock %}
