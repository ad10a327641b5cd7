{% extends "admin/layout.html" %}
{% block title %}{{ _("Print templates") }}{% endblock %}
{% block description %}{{ _("Paper sizes, layouts and printer commands. Phones update at once.") }}{% endblock %}
{% block actions %}{{ ui.link_button(url_for(".edit_template"), _("New template"), "plus", "primary") }}{% endblock %}
{% block content %}
<div class="with-aside">
  <div class="card">
    {% if templates %}
    {% call tables.table(_("Print templates"), [labels.FIELDS.name, _("Printer type"), _("Paper (mm)"), None]) %}
    {% for template in templates %}
    {% set name = template.name_zh_hant if get_language() != "en" and template.name_zh_hant else template.name %}
    <tr>
      <td><div class="identity">{{ ui.icon_tile("tag" if template.target == "label" else "file-text") }}<div><strong>{{ name }}</strong><span class="secondary">{{ labels.DOCUMENT_TYPES[template.document_type] }}</span></div></div></td>
      <td>{{ ui.badge(labels.PRINT_TARGETS[template.target]) }}</td>
      <td class="nowrap">{{ template.paper_width_mm | number }} × {{ template.paper_height_mm | number if template.paper_height_mm else _("continuous") }}</td>
      <td><div class="row row-actions">{{ tables.edit_link(url_for(".edit_template", template_id=template.id), name) }}</div></td>
    </tr>
    {% endfor %}
    {% endcall %}
    {% else %}
    {% call ui.empty_state("printer", _("No print templates"), _("The app cannot print a document until it has a template.")) %}
    {{ ui.link_button(url_for(".edit_template"), _("Add a template"), "plus") }}
    {% endcall %}
    {% endif %}
  </div>
  <section class="card">
    <div class="card-header"><h2>{{ _("Logo") }}</h2></div>
    <div class="card-body">
      {% if has_logo %}<img class="logo-preview" src="{{ url_for('.show_logo') }}" alt="{{ _('Current logo') }}">{% endif %}
      {% call forms.post(url_for(".upload_logo"), enctype="multipart/form-data", class="button-list") %}
      <div class="field">
        <label for="logo">{{ _("PNG or JPEG, up to 5 MB") }}</label>
        <input id="logo" type="file" name="file" accept="image/png,image/jpeg" required>
      </div>
      <button class="button">{{ icon("upload") }}{{ _("Upload logo") }}</button>
      {% endcall %}
      {% if has_logo %}<div class="button-list">{{ forms.action_button(url_for(".delete_logo"), _("Remove logo"), "trash-2", "danger", _("Documents will print without a logo.")) }}</div>{% endif %}
    </div>
  </section>
</div>
{% endblock %}
