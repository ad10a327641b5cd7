{% set steps = [
  (setup.has_employees, "users", _("Add your people"), _("Import a spreadsheet, then hand out the temporary passwords."), "admin.imports.upload_file", _("Import employees")),
  (setup.has_shifts, "clock", _("Define the shifts"), _("Start, end, break and how late is late."), "admin.shifts.edit_shift", _("New shift")),
  (setup.has_roster, "calendar", _("Fill the roster"), _("Apply a weekly pattern or a rotation to everyone at once."), "admin.roster.apply_pattern", _("Apply a pattern")),
  (setup.has_lines, "layers", _("Add production lines"), _("Planners schedule orders onto them. This can wait."), "admin.lines.edit_line", _("New line")),
] %}
{% set next_step = steps | rejectattr(0) | first %}
<section class="card">
  <div class="card-header">
    <div>
      <h2>{{ _("Set up %(company)s", company=g.admin.company.name) }}</h2>
      <p class="secondary">{{ _("Your people sign in to the app with the company code %(code)s.", code=g.admin.company.code) }}</p>
    </div>
    <progress value="{{ steps | selectattr(0) | list | length }}" max="{{ steps | length }}" aria-label="{{ _('Set-up progress') }}"></progress>
  </div>
  <ol class="list steps">
    {% for step in steps %}
    {% set is_done, icon_name, heading, message, endpoint, action = step %}
    <li>
      {{ ui.icon_tile("check", "success") if is_done else ui.icon_tile(icon_name) }}
      <div><h3>{{ heading }}</h3><p class="secondary">{{ message }}</p></div>
      {{ ui.badge(_("Done"), "success") if is_done else ui.link_button(url_for(endpoint), action, variant="primary" if step == next_step else None) }}
    </li>
    {% endfor %}
  </ol>
</section>
