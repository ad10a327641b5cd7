{% extends "admin/layout.html" %}
{% block title %}{{ template.name if template else _("New template") }}{% endblock %}
{% block back %}{{ ui.back_link(url_for(".list_templates"), _("Print templates")) }}{% endblock %}
{% block actions %}
{% if template %}
{{ forms.action_button(url_for(".duplicate_template", template_id=template.id), _("Duplicate"), "copy") }}
{{ forms.delete_button(url_for(".delete_template", template_id=template.id), template.name) }}
{% endif %}
{% endblock %}
{% block content %}
{% macro placeholders(fields, prefix="") %}
<ul class="placeholders">
  {% for field in fields %}
  <li><button type="button" class="monospace">{{ "{" ~ prefix ~ field.name ~ "}" }}</button><span class="secondary">{{ field.description if get_language() == "en" else field.description_zh_hant }}</span></li>
  {% endfor %}
</ul>
{% endmacro %}
<div class="with-aside">
  {{ forms.card(form, cancel_url=url_for(".list_templates")) }}
  <section class="card field-list">
    <div class="card-header"><h2>{{ _("Fields") }}</h2><p class="secondary">{{ _("Click one to insert it at the cursor.") }}</p></div>
    {% for document_type, document in document_fields.items() %}
    <div class="card-body" data-visible-when="document_type={{ document_type }}">
      {{ placeholders(document.fields) }}
      <h3>{{ _("In detail rows") }}</h3>
      {{ placeholders(document.row_fields, "row.") }}
    </div>
    {% endfor %}
  </section>
</div>
{{ ui.script("templateEditor") }}
{% endblock %}
