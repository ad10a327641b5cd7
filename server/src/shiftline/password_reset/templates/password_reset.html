<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.mail_subject }}</title>
    <style nonce="{{ style_nonce }}">
      {% include "password_reset.css" %}
    </style>
  </head>
  <body>
    <header>Shiftline</header>
    <main>
      {% if state == "success" %}
        <h1>{{ text.success_title }}</h1>
        <p>{{ text.success_message }}</p>
      {% elif state == "expired" %}
        <h1>{{ text.expired_title }}</h1>
        <p>{{ text.expired_message }}</p>
      {% else %}
        <h1>{{ text.form_title }}</h1>
        <p>{{ text.form_message }}</p>
        <form method="post">
          {# Tells a password manager which account the password belongs to. #}
          <input name="username" value="{{ account }}" autocomplete="username" hidden />

          <label for="password">{{ text.password_label }}</label>
          <input
            id="password"
            name="password"
            type="password"
            autocomplete="new-password"
            minlength="{{ limits.min_length }}"
            aria-describedby="password-note"
            required
            autofocus
          />
          {% if state == "invalidLength" %}
            <small id="password-note" role="alert">{{ text.length_error.format(**limits) }}</small>
          {% else %}
            <small id="password-note">{{ text.length_hint.format(**limits) }}</small>
          {% endif %}

          <label for="confirmation">{{ text.confirmation_label }}</label>
          <input
            id="confirmation"
            name="confirmation"
            type="password"
            autocomplete="new-password"
            required
          />
          {% if state == "mismatch" %}
            <small role="alert">{{ text.mismatch_error }}</small>
          {% endif %}

          <button>{{ text.submit_label }}</button>
        </form>
      {% endif %}
    </main>
  </body>
</html>
