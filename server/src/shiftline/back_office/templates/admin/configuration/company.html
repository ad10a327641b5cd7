{% extends "admin/layout.html" %}
{% block title %}{{ _("Company") }}{% endblock %}
{% block description %}{{ _("Your people sign in to the app with the company code %(code)s.", code=g.admin.company.code) }}{% endblock %}
{% block content %}
<div class="narrow">{{ forms.card(form) }}</div>
{% endblock %}
